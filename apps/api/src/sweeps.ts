import { lte, sql } from 'drizzle-orm';
import { eraseDeletedAccounts } from './accounts/deletion';
import { emptyOldMail } from './accounts/mail';
import { forgetExpiredSessions } from './accounts/sessions';
import { forgetOldClients } from './accounts/sign-in-guard';
import type { Core } from './core';
import { catchUpEveryone } from './dashboard/backlog';
import { pruneChanges } from './db/change-log';
import { patient } from './db/database';
import { vacuumChangedTables } from './db/embedded/upkeep';
import { sweepRuns } from './db/schema';
import { forgetIdempotencyKeys } from './http/idempotency';
import { forgetLapsedThrottles } from './http/throttle';
import { sweepMedia } from './media/sweep';
import { sendDigests } from './notifications/digest';
import { forgetOldEvents, sweepLapses } from './casting/upkeep';

const TICK_MS = 20_000;

async function vacuumEmbedded({ db, settings }: Core) {
  if (!settings.databaseUrl) await vacuumChangedTables(db);
}

const SWEEPS: { name: string; minutes: number; run: (core: Core) => Promise<unknown> }[] = [
  { name: 'lapses', minutes: 1, run: sweepLapses },
  { name: 'events', minutes: 60, run: forgetOldEvents },
  { name: 'dashboard', minutes: 1, run: catchUpEveryone },
  { name: 'change-log', minutes: 5, run: pruneChanges },
  { name: 'erasure', minutes: 60, run: eraseDeletedAccounts },
  { name: 'media', minutes: 10, run: sweepMedia },
  { name: 'outbox', minutes: 60, run: emptyOldMail },
  { name: 'idempotency-keys', minutes: 60, run: forgetIdempotencyKeys },
  { name: 'sessions', minutes: 60, run: ({ db }) => forgetExpiredSessions(db) },
  { name: 'known-clients', minutes: 60, run: ({ db }) => forgetOldClients(db) },
  { name: 'throttles', minutes: 60, run: ({ db }) => forgetLapsedThrottles(db) },
  { name: 'digests', minutes: 1, run: sendDigests },
  { name: 'vacuum', minutes: 1, run: vacuumEmbedded },
];

/** Runs each sweep that is due and that no other process has claimed. Returns their names. */
export async function runDueSweeps(core: Core): Promise<string[]> {
  const ran = [];
  for (const { name, minutes, run } of SWEEPS) {
    try {
      const claimed = await core.db
        .insert(sweepRuns)
        .values({ name, startedAt: sql`app_now()` })
        .onConflictDoUpdate({
          target: sweepRuns.name,
          set: { startedAt: sql`app_now()` },
          setWhere: lte(sweepRuns.startedAt, sql`app_now() - make_interval(mins => ${minutes})`),
        })
        .returning();
      if (claimed.length === 0) continue;
      await run({ ...core, db: patient(core.db) });
      ran.push(name);
    } catch (err) {
      core.log.error({ err }, `the ${name} sweep failed`);
    }
  }
  return ran;
}

export function scheduleSweeps(core: Core) {
  let running: Promise<unknown> | undefined;
  const timer = setInterval(() => {
    running ??= runDueSweeps(core).finally(() => (running = undefined));
  }, TICK_MS);
  return {
    async stop() {
      clearInterval(timer);
      await running;
    },
  };
}
