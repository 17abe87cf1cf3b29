import {
  NOTIFICATION_KINDS,
  notification,
  type Notification,
  type NotifyPrefs,
  type Refresh,
} from '@callboard/contract';
import { and, eq, gt, inArray, lte, not, sql } from 'drizzle-orm';
import type { Core } from '../core';
import { followChanges } from '../db/change-log';
import { queryRows, type Db } from '../db/database';
import { notifications } from '../db/schema';
import { readNotifications } from './queries';
import { EVERYTHING, toRefreshes } from './refresh';

/** A device that missed more gets the newest; the list has them all. */
const MAX_MISSED = { page: 1, pageSize: 100 };

export const TOGGLES: Record<Notification['kind'], keyof NotifyPrefs> = {
  application: 'applications',
  invite_response: 'responses',
  slot_response: 'responses',
  request_response: 'responses',
  message: 'messages',
};

/** A running app. `position` counts up through its recruiter's notifications. */
export interface Device {
  recruiterId: string;
  sessionHash: string;
  /** The last that it was told of. With none, it starts from the present. */
  position?: number;
  onReceive(notification: Notification, position: number): void;
  onRefresh(refresh: Refresh, position: number): void;
  onEnd(): void;
}

/** The server's side of the app's PushService. */
export interface PushService {
  countDevices(recruiterId: string): number;
  /** Sends what the device missed, then whatever happens until it is unregistered. */
  register(device: Device): Promise<void>;
  unregister(device: Device): void;
  stop(): Promise<void>;
}

interface Standing {
  sessionHash: string;
  latest: number;
  toggles: NotifyPrefs;
}

/** A session that has ended has no standing. */
async function readStandings(db: Db, devices: Device[]) {
  const hashes = sql.param(devices.map((device) => device.sessionHash));
  const rows = await queryRows<Standing>(
    db,
    sql`select token_hash as "sessionHash", notify_prefs as toggles,
          coalesce((select max(sequence) from notifications where recruiter_id = recruiters.id), 0) as latest
        from sessions join recruiters on recruiters.id = recruiter_id
        where token_hash = any(${hashes})`,
  );
  return new Map(rows.map((row) => [row.sessionHash, row]));
}

async function bringUpToDate(
  db: Db,
  device: Device,
  { latest, toggles }: Standing,
  refresh: Refresh,
) {
  const from = (device.position ??= latest);
  if (from < latest) {
    const kinds = NOTIFICATION_KINDS.filter((kind) => toggles[TOGGLES[kind]]);
    const missed = and(
      eq(notifications.recruiterId, device.recruiterId),
      gt(notifications.sequence, from),
      lte(notifications.sequence, latest),
      inArray(notifications.kind, kinds),
      not(notifications.read),
    );
    for (const row of (await readNotifications(db, missed, MAX_MISSED)).reverse()) {
      device.onReceive(notification.parse(row), row.sequence);
    }
  }
  device.position = latest;
  if (refresh.subjects.length > 0) device.onRefresh(refresh, latest);
}

/** Follows the change log, so it pushes what any process or program wrote. */
export async function startPushService(core: Core): Promise<PushService> {
  const byRecruiter = new Map<string, Set<Device>>();
  let isStopped = false;
  const turns = new WeakMap<Device, Promise<unknown>>();

  /** A device's updates run one after another, so that nothing reaches it twice or out of order. */
  function update(devices: Device[], refreshes?: Map<string, Refresh>): Promise<void> {
    const earlier = Promise.allSettled(devices.map((device) => turns.get(device)));
    const turn = earlier.then(async () => {
      if (devices.length === 0) return;
      const standings = await readStandings(core.db, devices);
      const updates = devices.map((device) => {
        const standing = standings.get(device.sessionHash);
        const refresh = refreshes?.get(device.recruiterId) ?? EVERYTHING;
        return standing ? bringUpToDate(core.db, device, standing, refresh) : device.onEnd();
      });
      // A failure is reported only once the rest are done, since it makes the follower try again.
      await Promise.allSettled(updates);
      await Promise.all(updates);
    });
    for (const device of devices) turns.set(device, turn);
    return turn;
  }

  const devicesOf = (recruiterIds: Iterable<string>) =>
    [...recruiterIds].flatMap((id) => [...(byRecruiter.get(id) ?? [])]);
  const follower = await followChanges(core, {
    topic: 'recruiter',
    apply(entries) {
      const refreshes = toRefreshes(entries);
      return update(devicesOf(refreshes.keys()), refreshes);
    },
    reload: () => update(devicesOf(byRecruiter.keys())),
  });

  return {
    countDevices: (recruiterId) => byRecruiter.get(recruiterId)?.size ?? 0,
    async register(device) {
      if (isStopped) return device.onEnd();
      const { recruiterId } = device;
      byRecruiter.set(recruiterId, (byRecruiter.get(recruiterId) ?? new Set()).add(device));
      return update([device]);
    },
    unregister(device) {
      const devices = byRecruiter.get(device.recruiterId);
      devices?.delete(device);
      if (devices?.size === 0) byRecruiter.delete(device.recruiterId);
    },
    async stop() {
      isStopped = true;
      await follower.stop();
      for (const device of devicesOf(byRecruiter.keys())) device.onEnd();
    },
  };
}
