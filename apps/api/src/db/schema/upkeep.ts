import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, key, transactionId, writingTransaction } from './columns';

/** Written by triggers through `log_change`. A null `refId` tells followers to reload. */
export const changes = pgTable(
  'changes',
  {
    topic: text().notNull(),
    refId: key(),
    txid: writingTransaction(),
  },
  (table) => [index('changes_topic_txid').on(table.topic, table.txid)],
);

/** One row: how far the change log has been pruned. */
export const changeHorizon = pgTable('change_horizon', {
  prunedBelow: transactionId().notNull(),
  nextPruneBelow: transactionId().notNull(),
});

export const sweepRuns = pgTable('sweep_runs', {
  name: key().primaryKey(),
  startedAt: instant().notNull(),
});
