import { eq, sql } from 'drizzle-orm';
import type { Core } from '../core';
import { recruiters } from '../db/schema';
import { quotaReached, type Shortfall } from '../http/limit-error';
import { counter } from '../http/throttle';

/** A lease is this share of what is left, so a crash or an idle process strands little. */
const LEASE_SHARE = 1 / 25;

const cardsLeased = counter('cards', sql`next_quota_reset()`);

interface Lease {
  left: number;
  /** With fewer left, the next block is fetched while searches go on. */
  lowMark: number;
  endsAt: number;
  renewal?: Promise<Shortfall>;
}

/**
 * The daily quota of search results and profiles. Each process leases blocks of an account's
 * allowance from the database and spends them from memory, so a search waits for no write.
 */
export function startCardQuota({ db, settings, now, log }: Core) {
  const leases = new Map<string, Lease>();

  function leaseOf(recruiterId: string) {
    const time = now().getTime();
    const held = leases.get(recruiterId);
    if (held && (time < held.endsAt || held.renewal)) return held;
    // Every lease ends with the day, so the oldest stand first.
    for (const [id, { endsAt, renewal }] of leases) {
      if (time < endsAt || renewal) break;
      leases.delete(id);
    }
    const lease: Lease = { left: 0, lowMark: 0, endsAt: 0 };
    leases.set(recruiterId, lease);
    return lease;
  }

  const takeBlock = (recruiterId: string, wanted: number) =>
    db.transaction(async (tx) => {
      const [{ emailConfirmed, limit }] = await tx
        .select({
          emailConfirmed: recruiters.emailConfirmed,
          limit: sql<number>`daily_limit(${settings.cardsPerDay}, ${recruiters.emailConfirmed})`,
        })
        .from(recruiters)
        .where(eq(recruiters.id, recruiterId));
      const { count, ...reset } = await cardsLeased.add(tx, recruiterId, 0);
      const free = Math.max(0, limit - count);
      const size = wanted > free ? 0 : Math.min(free, wanted + Math.floor(free * LEASE_SHARE));
      if (size > 0) await cardsLeased.add(tx, recruiterId, size);
      return { size, free: free - size, standing: { ...reset, limit, emailConfirmed } };
    });

  async function renew(recruiterId: string, lease: Lease, wanted: number): Promise<Shortfall> {
    try {
      const { size, free, standing } = await takeBlock(recruiterId, wanted);
      const endsAt = Date.parse(standing.resetsAt);
      lease.left = (endsAt === lease.endsAt ? lease.left : 0) + size;
      lease.lowMark = Math.floor((free * LEASE_SHARE) / 2);
      lease.endsAt = endsAt;
      return { ...standing, quota: 'cards', left: lease.left + free };
    } finally {
      lease.renewal = undefined;
    }
  }

  function take(recruiterId: string, lease: Lease, cards: number) {
    lease.left -= cards;
    if (lease.left >= lease.lowMark || lease.renewal) return;
    lease.renewal = renew(recruiterId, lease, 0);
    lease.renewal.catch((err: unknown) => log.warn({ err }, 'cannot renew a lease of cards'));
  }

  async function waitToTake(recruiterId: string, lease: Lease, cards: number) {
    while (lease.left < cards) {
      const standing = await (lease.renewal ??= renew(recruiterId, lease, cards - lease.left));
      if (standing.left < cards) throw quotaReached(standing);
    }
    take(recruiterId, lease, cards);
  }

  return {
    /** Counts cards before they are sent. It returns a promise only when the lease has run out. */
    spend(recruiterId: string, cards: number): Promise<void> | void {
      const lease = leaseOf(recruiterId);
      return (lease.left < cards ? waitToTake : take)(recruiterId, lease, cards);
    },

    /** Hands back what was not spent, so that a restart costs an account nothing. */
    async stop() {
      for (const [recruiterId, lease] of leases) {
        await Promise.allSettled([lease.renewal]);
        if (lease.left === 0 || lease.endsAt <= now().getTime()) continue;
        const returning = cardsLeased.takeBack(db, recruiterId, lease.left);
        // A database that is away must not hold up the shutdown once for each account.
        if (
          !(await returning.then(
            () => true,
            () => false,
          ))
        )
          return;
      }
    },
  };
}

export type CardQuota = ReturnType<typeof startCardQuota>;
