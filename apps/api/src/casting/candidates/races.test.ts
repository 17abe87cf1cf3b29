import { expect, test } from 'vitest';
import { apiForFile } from '../../testing/api-for-file';
import { apiClient } from '../../testing/client';
import { runSql, TEST_SERVER } from '../../testing/databases';
import { scratchFolder, scratchServer } from '../../testing/scratch';
import { publishCall } from '../../testing/workflow';

const api = await apiForFile();

test.runIf(TEST_SERVER)(
  'two processes and plain SQL that race never book past the openings',
  async () => {
    const { databaseUrl } = api.context.settings;
    const other = await scratchServer({ DATABASE_URL: databaseUrl, DATA_DIR: scratchFolder() });
    const me = await api.signUp();
    const clients = [me, apiClient(other.url, me.token)];
    const artistIds = await api.addArtists(...Array(9).fill({}));
    for (let round = 0; round < 4; round++) {
      const { id: callId } = await publishCall(me, { openings: 3 });
      await me.post('/invites/bulk', { callId, artistIds });
      const bySql = (statement, id) =>
        runSql(databaseUrl, statement, [id]).then(
          () => true,
          (error) => (error.hint === 'openings_full' ? false : Promise.reject(error)),
        );
      const book = async (id, turn) =>
        clients[turn % 3]
          ? (await clients[turn % 3].patch(`/pipeline/${id}`, { stage: 'booked' })).status === 200
          : bySql(`update candidates set stage = 'booked' where id = $1`, id);
      const [isLowered, ...booked] = await Promise.all([
        round % 2 === 1 && bySql('update calls set openings = 1 where id = $1', callId),
        ...artistIds.map((artistId, turn) => book(`${callId}:${artistId}`, turn)),
      ]);
      const { total } = (await me.get(`/pipeline?callId=${callId}&stage=booked`)).body;
      expect([total, booked.filter(Boolean).length]).toEqual(isLowered ? [1, 1] : [3, 3]);
    }
  },
);
