import type { Token } from './tokens';

/** Tokens from `start` up to, but not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

const CONTEXT_WORDS = 12;
const TAKEN = '§';
const ENDS_CLAUSE = /^(?:[,.:-]|but|though|although|however|whereas|because|so)$/;

/** Matches whole words of a sentence, which are joined by single spaces. */
export const phrase = (source: string) => new RegExp(` (?:${source})(?= )`, 'g');
/** Tests `Sentence.before`. */
export const endsWith = (source: string) => new RegExp(`(?:^| )(?:${source})$`);
/** Tests `Sentence.after`. */
export const startsWith = (source: string) => new RegExp(`^(?:${source})(?: |$)`);
export const holds = (source: string) => new RegExp(`(?:^| )(?:${source})(?: |$)`);
export const oneOf = (source: string) => new RegExp(`^(?:${source})$`);
export const wordAt = (at: number): Span => ({ start: at, end: at + 1 });

/** Words to match patterns against. Those that one reading has taken are hidden from the next. */
export class Sentence {
  readonly length: number;
  readonly whole: Span;
  readonly #keys: string[];
  readonly #taken: boolean[];
  #freeLine: string | undefined;

  constructor(
    readonly source: string,
    readonly tokens: Token[],
  ) {
    this.length = tokens.length;
    this.whole = { start: 0, end: tokens.length };
    this.#keys = tokens.map(({ key }) => key);
    this.#taken = tokens.map(() => false);
  }

  /** Outside the sentence, this is a comma. */
  keyAt(at: number) {
    return this.#keys[at] ?? ',';
  }

  respell(at: number, key: string) {
    this.#keys[at] = key;
    this.#freeLine = undefined;
  }

  take({ start, end }: Span) {
    this.#taken.fill(true, start, end);
    this.#freeLine = undefined;
  }

  isWord(at: number) {
    return /^[\p{L}\p{N}]/u.test(this.keyAt(at));
  }

  isFreeWord(at: number) {
    return this.#taken[at] === false && this.isWord(at);
  }

  isCapitalised(at: number) {
    return /^\p{Lu}\p{Ll}/u.test(this.text(wordAt(at)));
  }

  startsUpperCase(at: number) {
    return /^\p{Lu}/u.test(this.text(wordAt(at)));
  }

  isPossessive(at: number) {
    return /['’]s$/i.test(this.text(wordAt(at)));
  }

  keys({ start, end }: Span) {
    return this.#keys.slice(Math.max(0, start), Math.max(0, end)).join(' ');
  }

  /** As it was typed. */
  text({ start, end }: Span) {
    const [first, last] = [this.tokens[start], this.tokens[Math.min(end, this.length) - 1]];
    return first && last ? this.source.slice(first.from, last.to) : '';
  }

  before({ start }: Span) {
    return this.keys({ start: start - CONTEXT_WORDS, end: start });
  }

  after({ end }: Span) {
    return this.keys({ start: end, end: end + CONTEXT_WORDS });
  }

  endsClause(at: number) {
    const isRange =
      this.keyAt(at) === '-' && /^\d/.test(this.keyAt(at - 1)) && /^\d/.test(this.keyAt(at + 1));
    return !isRange && ENDS_CLAUSE.test(this.keyAt(at));
  }

  /** The words around a span, up to the nearest punctuation or "but". */
  clauseOf({ start, end }: Span): Span {
    while (!this.endsClause(start - 1)) start--;
    while (!this.endsClause(end)) end++;
    return { start, end };
  }

  /** The words of a span's clause that come before it, and after it. */
  sidesOf(span: Span) {
    const { start, end } = this.clauseOf(span);
    return [this.keys({ start, end: span.start }), this.keys({ start: span.end, end })];
  }

  /** Where a `phrase` occurs among the free words. */
  find(pattern: RegExp) {
    const line =
      (this.#freeLine ??= ` ${this.#keys.map((key, at) => (this.#taken[at] ? TAKEN : key)).join(' ')} `);
    const found = [];
    pattern.lastIndex = 0;
    for (let match = pattern.exec(line); match; match = pattern.exec(line)) {
      const start = line.slice(0, match.index).split(' ').length - 1;
      const groups: Partial<Record<string, string>> = match.groups ?? {};
      found.push({ start, end: start + match[0].split(' ').length - 1, groups });
    }
    return found;
  }

  /** Runs of free words that `lookUp` knows: from left to right, and the longest at each word. */
  lookUp<Found>(maxWords: number, lookUp: (keys: string, span: Span) => Found | undefined) {
    const matches: (Span & { found: Found })[] = [];
    for (let start = 0; start < this.length; start++) {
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
}
