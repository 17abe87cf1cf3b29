import { tokenize, type Token } from './tokens';

/** Tokens from `start` up to, but not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

const CONTEXT_WORDS = 8;
const TAKEN = '§';

/** Matches whole words of a sentence, which are joined by single spaces. */
export const phrase = (source: string) => new RegExp(`(?<= )(?:${source})(?= )`, 'g');
/** Tests `Sentence.before`. */
export const endsWith = (source: string) => new RegExp(`(?:^| )(?:${source})$`);
/** Tests `Sentence.after`. */
export const startsWith = (source: string) => new RegExp(`^(?:${source})(?: |$)`);
export const oneOf = (source: string) => new RegExp(`^(?:${source})$`);

/** A brief being read. Each step takes the words that it understands, and later steps skip them. */
export class Sentence {
  readonly tokens: Token[];
  readonly #states: ('free' | 'read' | 'ignored')[];

  constructor(text: string) {
    this.tokens = tokenize(text);
    this.#states = this.tokens.map(() => 'free');
  }

  /** Outside the sentence, this is a comma. */
  keyAt = (at: number) => this.tokens[at]?.key ?? ',';
  isFree = (at: number) => this.#states[at] === 'free';
  isRead = (at: number) => this.#states[at] === 'read';
  isFreeWord = (at: number) => this.isFree(at) && /[\p{L}\p{N}]/u.test(this.keyAt(at));

  isCapitalised = (at: number) => /^\p{Lu}\p{Ll}/u.test(this.tokens[at]?.text ?? '');

  read = ({ start, end }: Span) => void this.#states.fill('read', start, end);

  ignore({ start, end }: Span) {
    for (let at = start; at < end; at++) if (this.isFree(at)) this.#states[at] = 'ignored';
  }

  keys = ({ start, end }: Span) => this.#join(start, end, 'key');
  text = ({ start, end }: Span) => this.#join(start, end, 'text');
  before = ({ start }: Span) => this.#join(Math.max(0, start - CONTEXT_WORDS), start, 'key');
  after = ({ end }: Span) => this.#join(end, end + CONTEXT_WORDS, 'key');

  /** The span, grown backwards over the words that an `endsWith` pattern finds before it. */
  withCue(span: Span, cue: RegExp): Span {
    const words = cue.exec(this.before(span))?.[0].trim();
    return { ...span, start: span.start - (words ? words.split(' ').length : 0) };
  }

  /** The span, grown forwards over the words that a `startsWith` pattern finds after it. */
  withTail(span: Span, tail: RegExp): Span {
    const words = tail.exec(this.after(span))?.[0].trim();
    return { ...span, end: span.end + (words ? words.split(' ').length : 0) };
  }

  /** Where a `phrase` occurs among the free words. */
  find(pattern: RegExp) {
    const line = ` ${this.tokens.map(({ key }, at) => (this.isFree(at) ? key : TAKEN)).join(' ')} `;
    return [...line.matchAll(pattern)].map((match) => {
      const start = line.slice(0, match.index).split(' ').length - 2;
      const groups: Partial<Record<string, string>> = match.groups ?? {};
      return { start, end: start + match[0].split(' ').length, groups };
    });
  }

  /** Runs of free words that `lookUp` knows: from left to right, and the longest at each word. */
  lookUp<Found>(maxWords: number, lookUp: (keys: string, span: Span) => Found | undefined) {
    const matches: (Span & { found: Found })[] = [];
    for (let start = 0; start < this.tokens.length; start++) {
      let end = start;
      while (end - start < maxWords && this.isFreeWord(end)) end++;
      for (; end > start; end--) {
        const found = lookUp(this.keys({ start, end }), { start, end });
        if (found === undefined) continue;
        matches.push({ start, end, found });
        start = end - 1;
        break;
      }
    }
    return matches;
  }

  /** The runs of words that no step has read. */
  unread(): Span[] {
    const runs: Span[] = [];
    this.tokens.forEach(({ key }, at) => {
      if (this.isRead(at) || key === ',') return;
      const last = runs.at(-1);
      if (last?.end === at) last.end++;
      else runs.push({ start: at, end: at + 1 });
    });
    return runs;
  }

  #join(start: number, end: number, part: keyof Token) {
    return this.tokens
      .slice(start, end)
      .map((token) => token[part])
      .join(' ');
  }
}

export const spanHolding = (spans: Span[], at: number) =>
  spans.find(({ start, end }) => start <= at && at < end);

export const wordAt = (at: number): Span => ({ start: at, end: at + 1 });
