import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { apiForFile } from '../testing/api-for-file';
import { followChanges, pruneChanges } from './change-log';
import { changes } from './schema';

const api = await apiForFile();
const logChange = (id) => api.db.execute(sql`select log_change('test', array[${id}::text])`);

/** A follower that reads only when asked. */
async function follower() {
  const handlers = { topic: 'test', apply: vi.fn(), reload: vi.fn() };
  const following = await followChanges({ ...api.context, listen: () => () => {} }, handlers);
  await following.stop();
  return { ...handlers, catchUp: following.catchUp };
}

test('a change comes once, and again if applying it failed', async () => {
  const { apply, catchUp } = await follower();
  await logChange('a');
  apply.mockRejectedValueOnce(new Error('lost'));
  await expect(catchUp()).rejects.toThrow('lost');
  await catchUp();
  await catchUp();
  expect(apply.mock.calls).toEqual([[['a']], [['a']]]);
});

test('the log is pruned, and a follower that fell behind reloads', async () => {
  const { reload, catchUp } = await follower();
  await logChange('b');
  // Another database's open transaction can hold the horizon back for a moment.
  await expect
    .poll(() => pruneChanges(api.context).then(() => api.db.$count(changes)), { timeout: 90_000 })
    .toBe(0);
  await catchUp();
  expect(reload).toHaveBeenCalledTimes(2);
});

test("a dump from another server's future does not make followers reload", async () => {
  await api.db.execute(
    sql`update change_horizon set pruned_below = '9999999999', next_prune_below = '9999999999'`,
  );
  const { reload, catchUp } = await follower();
  await catchUp();
  expect(reload).toHaveBeenCalledTimes(1);
});

test('sweeps that start together run once between them', async () => {
  const ran = (await Promise.all([api.sweep(), api.sweep()])).flat();
  expect(ran).toContain('vacuum');
  expect(new Set(ran).size).toBe(ran.length);
  expect(await api.sweep()).toEqual([]);
});
