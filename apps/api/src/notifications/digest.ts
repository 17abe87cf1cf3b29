import { and, count, eq, gt, lte, max, not, or, sql } from 'drizzle-orm';
import { sendMail } from '../accounts/mail';
import type { Core } from '../core';
import type { Db } from '../db/database';
import { digests, notifications, recruiters } from '../db/schema';
import { mailedLink } from '../http/public-link';
import { afterMinutes } from '../http/throttle';
import { TOGGLES } from './push';
import { readNotifications } from './queries';

const UNREAD_MINUTES = 10;
const MINUTES_BETWEEN = 60;
const MINUTES_AFTER_FAILURE = 10;
const OLDEST_MINUTES = 7 * 24 * 60;
const LINES = 8;
const PER_SWEEP = 200;
const AT_ONCE = 10;

const isWaiting = and(
  not(notifications.read),
  lte(notifications.createdAt, afterMinutes(-UNREAD_MINUTES)),
  gt(notifications.createdAt, afterMinutes(-OLDEST_MINUTES)),
);

/** Whether the toggles of `prefs` let a notification through. */
const isWanted = (prefs: unknown) =>
  or(
    ...Object.entries(TOGGLES).map(
      ([kind, toggle]) =>
        sql`${notifications.kind} = ${kind} and (${prefs} ->> ${toggle}::text)::boolean`,
    ),
  );

const mailedThrough = sql<number>`coalesce(${digests.mailedThrough}, 0)`.mapWith(Number);

const findDue = (db: Db) =>
  db
    .select({
      id: recruiters.id,
      email: sql<string>`${recruiters.email}`,
      prefs: recruiters.notifyPrefs,
      unsubscribeKey: recruiters.unsubscribeKey,
      after: mailedThrough,
      through: max(notifications.sequence).mapWith(Number),
      total: count(),
    })
    .from(recruiters)
    .leftJoin(digests, eq(digests.recruiterId, recruiters.id))
    .innerJoin(
      notifications,
      and(eq(notifications.recruiterId, recruiters.id), gt(notifications.sequence, mailedThrough)),
    )
    .where(
      and(
        eq(recruiters.status, 'active'),
        sql`${recruiters.emailConfirmed} and ${recruiters.mailDigest}`,
        sql`coalesce(${digests.nextAt} <= app_now(), true)`,
        isWaiting,
        isWanted(recruiters.notifyPrefs),
      ),
    )
    .groupBy(recruiters.id, digests.mailedThrough)
    .orderBy(sql`min(${notifications.createdAt})`)
    .limit(PER_SWEEP);

type Due = Awaited<ReturnType<typeof findDue>>[number];

/** Only one process gets a row back, and only that one mails. */
async function claim(db: Db, { id, through }: Due) {
  const taken = { mailedThrough: through, nextAt: afterMinutes(MINUTES_BETWEEN) };
  const claimed = await db
    .insert(digests)
    .values({ recruiterId: id, ...taken })
    .onConflictDoUpdate({
      target: digests.recruiterId,
      set: taken,
      setWhere: lte(digests.nextAt, sql`app_now()`),
    })
    .returning();
  return claimed.length > 0;
}

async function compose({ db, settings }: Core, due: Due) {
  const covered = and(
    eq(notifications.recruiterId, due.id),
    sql`${notifications.sequence} > ${due.after} and ${notifications.sequence} <= ${due.through}`,
    isWaiting,
    isWanted(sql`${JSON.stringify(due.prefs)}::text::jsonb`),
  );
  const newest = await readNotifications(db, covered, { page: 1, pageSize: LINES });
  const lines = newest.map(({ text }) => `- ${text.replace(/\s+/g, ' ')}`);
  if (due.total > LINES) lines.push(`- and ${(due.total - LINES).toLocaleString('en')} more`);
  const unsubscribe = mailedLink(settings, `/api/unsubscribe?key=${due.unsubscribeKey}`);
  return {
    to: due.email,
    subject: `${due.total.toLocaleString('en')} unread in Callboard`,
    text: [
      lines.join('\n'),
      `Open Callboard:\n${mailedLink(settings, '/notifications')}`,
      `Stop these e-mails in Settings, or here:\n${unsubscribe}`,
    ].join('\n\n'),
    headers: {
      'List-Unsubscribe': `<${unsubscribe}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      'Auto-Submitted': 'auto-generated',
    },
  };
}

/** False when the mail server did not take it. It is then tried again later. */
async function sendDigest(core: Core, due: Due) {
  const mail = await compose(core, due);
  if (!(await claim(core.db, due)) || (await sendMail(core, mail))) return true;
  await core.db
    .update(digests)
    .set({ mailedThrough: due.after, nextAt: afterMinutes(MINUTES_AFTER_FAILURE) })
    .where(eq(digests.recruiterId, due.id));
  return false;
}

/** Mails each recruiter what has stayed unread, since a closed app hears nothing. */
export async function sendDigests(core: Core) {
  if (!core.settings.smtpUrl) return;
  const queue = await findDue(core.db);
  while (queue.length > 0) {
    const sent = await Promise.all(queue.splice(0, AT_ONCE).map((due) => sendDigest(core, due)));
    // A server that takes nothing must not hold up the other sweeps.
    if (!sent.includes(true)) return;
  }
}
