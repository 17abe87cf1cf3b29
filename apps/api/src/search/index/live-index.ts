import type { Core } from '../../core';
import { followChanges } from '../../db/change-log';
import { patient } from '../../db/database';
import { pacer } from '../../pacing';
import { ActivityHistory } from './activity';
import { ArtistIndex } from './artist-index';
import { readAllCredits, readAllVisible, readVisible } from './load';
import { ArtistTable, type ArtistRow } from './table';

const RENEWAL_CHECK_MS = 100;
const RENEWAL_RETRY_MS = 1000;
const IDS_PER_READ = 100;

async function updateInTurns(
  index: ArtistIndex,
  activity: ActivityHistory,
  ids: string[],
  visible: ArtistRow[],
) {
  const rows = new Map(visible.map((row) => [row.id, [row]]));
  const pause = pacer();
  for (const id of ids) {
    activity.note(index.table, [id]);
    index.update([id], rows.get(id) ?? []);
    await pause();
  }
}

/** One loading of the artists, kept current until the change log asks for a reload, and after. */
async function loadAndFollow(core: Core, activity: ActivityHistory, { needsCredits = false } = {}) {
  const source = { ...core, db: patient(core.db) };
  const state = { index: await ArtistIndex.of(new ArtistTable()), loads: 0, uncredited: 0 };
  const stopping = new AbortController();
  let crediting: Promise<void> | undefined;

  async function loadCredits() {
    if (state.uncredited === 0) return;
    const { index, uncredited } = state;
    const lists = await readAllCredits(source, index.table, uncredited, stopping.signal);
    await index.adoptCredits(lists);
    state.uncredited = 0;
  }
  /** After a failure, the next caller tries again. */
  const credited = () => (crediting ??= loadCredits().finally(() => (crediting = undefined)));
  const creditInBackground = () =>
    void credited().catch((err) => {
      if (!stopping.signal.aborted) core.log.warn({ err }, 'cannot load credits for search');
    });

  const follower = await followChanges(core, {
    topic: 'artist',
    async reload() {
      if (state.loads++ > 0) return;
      state.index = await ArtistIndex.of(await readAllVisible(source));
      state.uncredited = state.index.table.size;
      creditInBackground();
    },
    async apply(changed) {
      for (let from = 0; from < changed.length; from += IDS_PER_READ) {
        const ids = changed.slice(from, from + IDS_PER_READ);
        const visible = await readVisible(core, ids, state.index.table.dictionaries.credit);
        await updateInTurns(state.index, activity, ids, visible);
      }
      // Sorting would move the slots that credits are being read for.
      if (state.uncredited > 0) return creditInBackground();
      if (state.index.needsSorting) state.index = await ArtistIndex.of(state.index.table);
      if (state.index.isMostlyUnused) state.loads++;
    },
  });
  async function stop() {
    stopping.abort();
    await Promise.allSettled([crediting, follower.stop()]);
  }
  await follower
    .catchUp()
    .then(() => (needsCredits ? credited() : undefined))
    .catch(async (error) => {
      await stop();
      throw error;
    });
  return {
    ...follower,
    stop,
    credited,
    index: () => state.index,
    isOutdated: () => state.loads > 1,
  };
}

/** The index, kept current. During a reload the old one goes on answering and taking changes. */
export async function startLiveIndex(core: Core) {
  const activity = new ActivityHistory();
  let loaded = await loadAndFollow(core, activity);
  let renewal: Promise<void> | undefined;
  let retryAt = 0;

  async function replace() {
    const [old, fresh] = [loaded, await loadAndFollow(core, activity, { needsCredits: true })];
    const moved = await activity.differing(old.index().table, fresh.index().table);
    activity.note(old.index().table, moved);
    loaded = fresh;
    await old.stop();
  }
  const renew = () => (renewal ??= replace().finally(() => (renewal = undefined)));

  const timer = setInterval(() => {
    if (!loaded.isOutdated() || renewal || performance.now() < retryAt) return;
    renew().catch((err) => {
      retryAt = performance.now() + RENEWAL_RETRY_MS;
      core.log.warn({ err }, 'cannot reload the search index');
    });
  }, RENEWAL_CHECK_MS).unref();

  return {
    activity,
    current: () => loaded.index(),
    /** Resolves once credits are searchable, which at the start is after everything else. */
    credited: () => loaded.credited(),
    /** Applies single changes, without waiting for a reload. */
    applyChanges: () => loaded.catchUp(),
    async catchUp() {
      for (let asked = loaded; ; asked = loaded) {
        await asked.catchUp();
        if (!asked.isOutdated()) return;
        if (asked === loaded) await renew();
      }
    },
    async stop() {
      clearInterval(timer);
      await Promise.allSettled([renewal]);
      await loaded.stop();
    },
  };
}
