import SearchableMap from 'minisearch/SearchableMap';
import { maskContacts } from '../../artists/mask-contacts';
import { phraseOf } from '../../text/words';

/** Numbers each distinct text. */
export class Dictionary {
  readonly texts: string[] = [];
  private readonly codes = new Map<string, number>();

  constructor(private readonly onAdd?: (text: string, code: number) => void) {}

  find(text: string) {
    return this.codes.get(text);
  }

  /** The codes of those texts that are known. */
  findAll(texts: readonly string[]) {
    return texts.flatMap((text) => this.codes.get(text) ?? []);
  }

  add(text: string): number {
    const known = this.codes.get(text);
    if (known !== undefined) return known;
    const code = this.texts.push(text) - 1;
    this.codes.set(text, code);
    this.onAdd?.(text, code);
    return code;
  }
}

/** Numbers phrases, and finds them by their words. */
export class Lexicon extends Dictionary {
  /** Most words belong to one phrase, and a bare number saves an array for each. */
  readonly words: SearchableMap<number | number[]>;

  constructor() {
    const words = new SearchableMap<number | number[]>();
    super((phrase, code) => {
      for (const word of new Set(phrase.split(' '))) {
        words.update(word, (known) => {
          if (known === undefined) return code;
          if (typeof known === 'number') return [known, code];
          known.push(code);
          return known;
        });
      }
    });
    this.words = words;
  }
}

interface Spelling {
  text: string;
  code: number;
  uses: number;
}

/** Spellings that fold alike are one skill, shown the way that most artists write it. */
export class SkillLexicon extends Lexicon {
  private readonly spellings = new Map<string, Spelling | null>();
  private readonly commonest: Spelling[] = [];

  /** A skill with no words, such as a masked phone number, has no code. */
  addSpelling(written: string): number | undefined {
    let spelling = this.spellings.get(written);
    if (spelling === undefined) {
      const text = maskContacts(written);
      const phrase = phraseOf(text);
      spelling = phrase ? { text, code: this.add(phrase), uses: 0 } : null;
      this.spellings.set(written, spelling);
    }
    if (!spelling) return undefined;
    const { code } = spelling;
    if (++spelling.uses > (this.commonest[code]?.uses ?? 0)) this.commonest[code] = spelling;
    return code;
  }

  label(code: number) {
    return this.commonest[code].text;
  }
}
