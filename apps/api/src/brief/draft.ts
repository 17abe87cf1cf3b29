import type { BriefReading, SearchParams } from '@callboard/contract';
import type { Vocabulary } from '../search/service';
import type { Sentence } from './sentence';
import type { Trades } from './trades';

/** What the reader knows about today's artists. */
export interface Knowledge {
  trades: Trades;
  vocabulary: Vocabulary;
  hasMatches(params: SearchParams): Promise<boolean>;
}

/** A reading in progress, which each step adds to. */
export interface Draft
  extends Knowledge, Pick<BriefReading, 'params' | 'place' | 'nearMeKm' | 'corrections'> {
  sentence: Sentence;
  skills: string[];
  names: string[];
}
