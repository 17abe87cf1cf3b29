import type { PipelineRow } from '@callboard/contract';
import { plural } from '@/lib/format';

/** "Asha Rao", or "3 candidates". */
export const whoOf = (rows: PipelineRow[]) =>
  (rows.length === 1 && rows[0].artist?.stageName) || plural(rows.length, 'candidate');
