import { Sentence } from '../text/sentence';
import type { Token } from '../text/tokens';
import type { Label } from './labels';

/** What a run of words is about, where that is not the person wanted. */
export type Zone =
  /** The plot, or a character's life. */
  | 'story'
  /** Who is to be played. Their gender and age are the artist's, and their trade is not. */
  | 'character'
  /** Somebody else: a co-star, a relative, the audience. */
  | 'other'
  /** The production: "for a Tamil film". */
  | 'job'
  /** Pay, dates and how to apply. */
  | 'terms';

export interface Setting {
  /** The label of its field, or else the heading of its section. */
  label: Label | undefined;
  /** Part of a few typed words, in which everything describes the person wanted. */
  isTyped: boolean;
  /** The one line that was typed, which may name an artist. */
  isQuery: boolean;
  /** The first sentence of its line. */
  opensLine: boolean;
}

/** A sentence in its place in a notice. */
export class Statement extends Sentence {
  readonly zones: (Zone | undefined)[];
  readonly label: Label | undefined;
  readonly isTyped: boolean;
  readonly isQuery: boolean;
  readonly opensLine: boolean;

  constructor(source: string, tokens: Token[], setting: Setting) {
    super(source, tokens);
    this.zones = tokens.map(() => undefined);
    ({
      label: this.label,
      isTyped: this.isTyped,
      isQuery: this.isQuery,
      opensLine: this.opensLine,
    } = setting);
  }
}
