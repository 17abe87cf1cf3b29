import { test as isLink } from 'linkifyjs';
import { anyOf, spanOf, textAfter, textBefore, type Span } from './plain-text';

const PROVIDERS = anyOf(
  'g\\s?mail googlemail yahoo ymail hotmail outlook icloud rediff(?:mail)? proton(?:mail)? aol gmx',
);
export const EMAIL_HINT = String.raw`@|\bat [^\s.]{1,63} ?\.\p{L}|\bat \S{1,63} \.|\bat \S{1,63}[ ,]{1,2}(?:com|org)\b|\b(?:dot|arr?obas?e?|chiocciola|rate)\b|[([{<_-]\s?at\s?[)\]}>_-]|${PROVIDERS}|डॉट`;

const spelt = (word: string) => String.raw` ?[([{<*_-] ?${word} ?[)\]}>*_-] ?`;
const DOT_WORD = anyOf('dot d0t period point punto ponto punkt डॉट');
const SPELT_DOT = `${spelt(`(?:${DOT_WORD}|\\.)`)}| ${DOT_WORD} `;
const DOT = `(?:${SPELT_DOT}| \\. ?|\\.)`;
const CERTAIN_AT = `${spelt('(?:at|a|@)')}| (?:at the rate(?: of)?|at sign|attherate|arroba|arobase|chiocciola|एट(?: द रेट)?) `;
const AT = new RegExp(String.raw`(?<certain>${CERTAIN_AT})|(?<sign>\s{0,2}@\s{0,2})| at `, 'gu');

const WORD = String.raw`[\p{L}\p{M}\p{N}_%+'’-]{1,64}`;
const LABEL = String.raw`[\p{L}\p{M}\p{N}-]{1,63}`;
const JOINT = `(?:${DOT}| (?:underscore|dash|hyphen|plus|_) )`;
const MAILBOX = new RegExp(String.raw`(?<=((?:${WORD}${JOINT}){0,5}${WORD}(?: \d{1,4})?))`, 'uy');
const DOMAIN = new RegExp(`${LABEL}(?:${DOT}${LABEL}){0,5}`, 'uy');
const BETWEEN_LABELS = new RegExp(`(${DOT})`, 'u');
const IS_SPELT = new RegExp(SPELT_DOT, 'u');

const USUAL_ENDING = new RegExp(
  String.raw`\.${anyOf(String.raw`com org net edu gov (?:co|com|org|net|ac)\.\w\w`)}$`,
);
/** "gmail" alone, and an ending after a comma or a space, are understood by any reader. */
const LOOSE_DOMAIN = new RegExp(
  String.raw`(?:${PROVIDERS}(?:[ ,.]{1,3}(?:com|in)\b)?|${LABEL}(?:[,.] |[ ,])(?:com|org)\b)(?!\p{L})`,
  'uy',
);
const IS_PROVIDER = new RegExp(`^${PROVIDERS}(?!\\p{L})`, 'u');
const LOOKS_LIKE_MAILBOX = new RegExp(String.raw`\p{L}(?:${JOINT}|[_+])[\p{L}\d]|\p{L}\d`, 'u');
const ANNOUNCED =
  /(?:mail|write|contact|reach|enquiries|inquiries|correo|\bid\b|📧|✉|📩)(?:\W{1,3}(?:me|us|id|is|at|on|to|address)\b){0,3}\W{0,4}$/u;
/** These come before a handle or a website. */
const NO_MAILBOX = new RegExp(
  `^${anyOf(`me us it is am i'm and or on work works more reel reels showreel portfolio photos site
  website online available live follow find see watch look insta instagram ig tiktok youtube twitter handle tag dm
  worked working intern trained studied featured published editor writer tickets details launch shop buy book booking blog demos samples
  credits videos clips tutorials dates prints gallery classes`)}$`,
);

const LETTER_BY_LETTER = /(?<!\S)(?:[^\s@] ){2,64}(?:@|at)(?: (?:dot|\S)(?!\S)){4,64}/g;
const BESIDE_PROVIDER = new RegExp(
  String.raw`(?<![\w.])[a-z][a-z]{0,30}[\d._][\w.]{0,30}\w(?= (?:on |\()?${PROVIDERS}\b)|(?<=\b${PROVIDERS}(?: id)?(?: is|:| -) ?)[a-z]{1,30}[\d._][\w.]{0,30}\w`,
  'g',
);

function matchAt(pattern: RegExp, text: string, at: number) {
  pattern.lastIndex = at;
  return pattern.exec(text);
}

/** The longest start of these words that ends in a real top-level domain. */
function domainIn(written: string) {
  const parts = written.split(BETWEEN_LABELS);
  for (; parts.length >= 3; parts.length -= 2) {
    const name = parts.filter((_, place) => place % 2 === 0).join('.');
    if (isLink(`a@${name}`, 'email')) return { name, written: parts.join('') };
  }
}

/** An address said aloud may have a space in its name, as in "mail me asha rao at…". */
function startOfSpoken(text: string, start: number) {
  const earlier = textBefore(text, start);
  const word = /\p{L}+ $/u.exec(earlier);
  const isName = word && !ANNOUNCED.test(earlier) && ANNOUNCED.test(earlier.slice(0, word.index));
  return isName ? start - word[0].length : start;
}

function addressAround(text: string, at: RegExpExecArray): Span | undefined {
  const [atStart, atEnd] = spanOf(at);
  const mailbox = matchAt(MAILBOX, text, atStart)?.[1].replace(/^(?:e-?)?mail-/, '');
  const following = matchAt(DOMAIN, text, atEnd)?.[0];
  if (!mailbox || !following) return undefined;
  const start = at.groups?.sign
    ? atStart - mailbox.length
    : startOfSpoken(text, atStart - mailbox.length);
  const isUnmistakable = at.groups?.certain !== undefined || at[0] === '@';
  const isProse = NO_MAILBOX.test(mailbox) || /^(?:a|the) /.test(following);
  if (isProse && !isUnmistakable) return undefined;

  const domain = domainIn(following);
  const isMeant =
    isUnmistakable || LOOKS_LIKE_MAILBOX.test(mailbox) || ANNOUNCED.test(textBefore(text, start));
  if (!domain) {
    const loose = matchAt(LOOSE_DOMAIN, text, atEnd)?.[0];
    if (loose && (isMeant || at.groups?.sign || /\W(?:com|in)$/.test(loose)))
      return [start, atEnd + loose.length];
    // A made-up or mistyped ending still shows whose address it is.
    return at[0] === '@' && /\p{L}\.\p{L}{2,}$/u.test(following)
      ? [start, atEnd + following.length]
      : undefined;
  }
  // "Work at example.com" names a site, "at Polka Dot in Pune" a place, and "@asha.studio" a handle.
  const isHandle = /^\s+@$/.test(at[0]);
  const isUsual = USUAL_ENDING.test(domain.name);
  const end = atEnd + domain.written.length;
  const endsPhrase = !/^ ?\p{L}/u.test(textAfter(text, end));
  const isAddress =
    IS_PROVIDER.test(domain.name) ||
    (isMeant && (isUsual || !isHandle)) ||
    (at.groups?.sign
      ? isUsual || !isHandle
      : (isUsual || (endsPhrase && /\.\w\w$/.test(domain.name))) && IS_SPELT.test(domain.written));
  return isAddress ? [start, end] : undefined;
}

/** E-mail addresses in plain text, however their signs are spelt or spaced. */
export function findEmails(text: string): Span[] {
  return [
    ...[...text.matchAll(AT)].map((at) => addressAround(text, at)).filter((span) => !!span),
    ...[...text.matchAll(LETTER_BY_LETTER), ...text.matchAll(BESIDE_PROVIDER)].map(spanOf),
  ];
}
