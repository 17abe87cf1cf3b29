import type { WordingKind } from '@callboard/contract';

export const FIRST_WORDINGS: Record<WordingKind, string> = {
  callback: 'Hi {name}, we liked what we saw and would love to see you again for {role}.',
  hold: 'Hi {name}, we would like to put you on hold for {role}. Please keep the dates free, and tell us if anything else comes up.',
  offered: 'Hi {name}, we are delighted to offer you {role}. Please tell us if you accept.',
  booked: 'Hi {name}, you are booked for {role}. Congratulations! Details will follow.',
  released:
    'Hi {name}, thank you for keeping time for {role}. We have gone another way, so you are free to take other work.',
  rejected:
    'Hi {name}, thank you for your interest in {role}. We will not be taking it further this time.',
  regrets:
    'Hi {name}, {role} has now been cast. Thank you for your time, and we hope to see you for another role.',
};

const BETWEEN_WORDS = /([\s,.!?:;'’“”"()]+)/;

function replaceWords(text: string, phrase: string, placeholder: string) {
  const [words, wanted] = [text, phrase].map((each) => each.split(BETWEEN_WORDS));
  if (wanted.length > 1) return text.replaceAll(phrase, placeholder);
  return words.map((word) => (word === phrase ? placeholder : word)).join('');
}

/** A message to one artist, with the placeholders put back so that it suits the next one. */
export function toTemplate(message: string, { name, role }: { name: string; role: string }) {
  const general = replaceWords(replaceWords(message, role, '{role}'), name, '{name}');
  return replaceWords(general, name.split(' ')[0], '{name}');
}
