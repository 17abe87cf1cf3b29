import { oneOf } from '../text/sentence';
import { tokenize, type Token } from '../text/tokens';
import { labelNamed, MAX_LABEL_WORDS, type Label } from './labels';
import { Statement } from './statement';

export interface Line {
  /** As typed, after any bullet or number. */
  text: string;
  marker: 'number' | 'bullet' | undefined;
  opensParagraph: boolean;
  /** The label that it starts with. A heading has one, and no statements. */
  label: Label | undefined;
  statements: Statement[];
}

const TYPED = { words: 24, wordsInOneSentence: 40 };
const MAX_SENTENCE_TOKENS = 90;
const MIN_WRAPPED_LINE = 50;

const NUMBER = /^[^\p{L}\p{N}]{0,6}(?:\d\d?(?:[.)\]:/](?!\d\d?\b)| ?[-–] (?=\p{L}))|[a-h]\))\s*/iu;
const BULLET = /^\s*[^\p{L}\p{N}\s"“'‘([$£€₹]{1,6}\s*/u;
const ABBREVIATION = oneOf(
  'mrs?|ms|dr|st|mt|sgt|det|capt|lt|col|prof|rev|insp|jr|sr|approx|rs|min|max|no|vs|feat|incl|est|exp|[a-z]',
);
const MAY_END_SENTENCE = /^\s+[^\p{Ll}\d\s&+-]/u;
const SHORTENED = oneOf('yrs?|ft|cms?|kms?|etc|hrs?|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec');
/** These labels are also how a sentence may begin, so only a colon makes them one. */
const NEEDS_COLON = oneOf(
  'you.*|about|plus|ideally|send|apply|when|where|show|film|need|want|must|required',
);

/** The label at `start`, and where its value begins. */
function labelAt(tokens: Token[], start: number) {
  const words: string[] = [];
  let at = start;
  for (; words.length <= MAX_LABEL_WORDS && /^[\p{L}\d/]/u.test(tokens[at]?.key ?? ''); at++) {
    words.push(tokens[at].key === '/' ? 'and' : tokens[at].key);
  }
  const [keys, mark] = [words.join(' '), tokens[at]?.key];
  const isHeading =
    tokens.slice(at, at + 4).every(({ key }) => /^[,.:-]$/.test(key)) && tokens.length < at + 4;
  const isMarked = mark === ':' || (mark === '-' && !NEEDS_COLON.test(keys));
  const label =
    isMarked || (isHeading && start === 0)
      ? (labelNamed(keys) ?? labelNamed(keys.replace(/ and .*/, '')))
      : undefined;
  return label && { label, end: isHeading ? tokens.length : at + 1 };
}

/** Drops the full stops that end no sentence. */
function withoutAbbreviations(source: string, tokens: Token[]) {
  return tokens.filter(({ key, from, to }, at) => {
    if (key !== '.' || source.slice(from, to) !== '.') return true;
    const previous = tokens[at - 1]?.key ?? '';
    const isAge = /^[mf]$/.test(previous) && /^\d/.test(tokens[at - 2]?.key ?? '');
    if (ABBREVIATION.test(previous) && !isAge) return false;
    return !SHORTENED.test(previous) || MAY_END_SENTENCE.test(source.slice(to, to + 3));
  });
}

/** Cuts a line at full stops, bars and labels. A label holds until the next one or the next bar. */
function sentencesOf(source: string, tokens: Token[], section: Label | undefined) {
  const sentences: { tokens: Token[]; label: Label | undefined }[] = [];
  let [label, current]: [Label | undefined, Token[] | undefined] = [section, undefined];
  for (let at = 0; at < tokens.length; at++) {
    const { key, from } = tokens[at];
    const field: ReturnType<typeof labelAt> =
      !current || /^[,/]$/.test(tokens[at - 1].key) ? labelAt(tokens, at) : undefined;
    if (field) [label, current, at] = [field.label, undefined, field.end - 1];
    else if (source[from] === '|') [label, current] = [section, undefined];
    else if (key === '.' || source[from] === ';') current = undefined;
    else if (current || key !== ',') {
      if (!current) sentences.push({ tokens: (current = []), label });
      if (current.push(tokens[at]) >= MAX_SENTENCE_TOKENS) current = undefined;
    }
  }
  return sentences;
}

/** Joins the lines that a mail program wrapped, and parts a list that was written in one line. */
const relined = (text: string) =>
  text
    .replace(
      new RegExp(`\\n(?<=[^\\n]{${MIN_WRAPPED_LINE}}[\\p{L},]\\n)(?=\\p{Ll}{2,}[ ,.])`, 'gu'),
      (end, at: number) =>
        /^\p{Lu}/u.test(text.slice(text.lastIndexOf('\n', at - 1) + 1)) ? ' ' : end,
    )
    .replace(/.+/g, (line) =>
      /(?:^|[:,.!-] )\(?1[.)] /.test(line) && /\s\(?2[.)] /.test(line)
        ? line.replace(/ (?=\(?\d[.)] )/g, '\n')
        : line,
    );

function isTypedBrief(text: string) {
  const words = text.match(/[\p{L}\d]\S*/gu)?.length ?? 0;
  const isOneSentence = !/\n|[.!?]\s+\p{Lu}/u.test(text.trim());
  return words <= (isOneSentence ? TYPED.wordsInOneSentence : TYPED.words);
}

/** The lines of a `plainText`, with the label or heading that each sentence stands under. */
export function* linesOf(text: string): Generator<Line> {
  const source = relined(text);
  const isTyped = isTypedBrief(source);
  let section: { label: Label; hasText: boolean } | undefined;
  let [offset, opensParagraph] = [0, true];

  for (const whole of source.split('\n')) {
    const numbered = NUMBER.exec(whole);
    const skipped = (numbered ?? BULLET.exec(whole))?.[0].length ?? 0;
    const rest = whole.slice(skipped);
    const tokens = withoutAbbreviations(source, tokenize(rest, offset + skipped));
    offset += whole.length + 1;
    if (!tokens.some(({ key }) => /^[\p{L}\p{N}"]/u.test(key))) {
      opensParagraph = true;
      if (section?.hasText) section = undefined;
      continue;
    }
    const field = labelAt(tokens, 0);
    const isHeading = field?.end === tokens.length;
    if (field && isHeading) section = { label: field.label, hasText: false };
    else if (section) section.hasText = true;
    const statements = sentencesOf(source, tokens, section?.label);
    if (statements.length === 0 && !field) continue;
    yield {
      text: rest.trim(),
      marker: numbered ? 'number' : skipped > 0 ? 'bullet' : undefined,
      opensParagraph,
      label: field?.label,
      statements: statements.map(
        ({ tokens: words, label }, at) =>
          new Statement(source, words, {
            label,
            isTyped,
            isQuery: isTyped && whole.trim() === source.trim() && statements.length === 1,
            opensLine: at === 0,
          }),
      ),
    };
    opensParagraph = false;
  }
}
