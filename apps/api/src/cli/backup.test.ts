import { existsSync, readdirSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import * as tar from 'tar';
import { expect, test, vi } from 'vitest';
import { lockForBackup } from '../db/lock';
import { apiClient } from '../testing/client';
import { TEST_SERVER } from '../testing/databases';
import { aBulkyArtist, PROFILE } from '../testing/fixtures';
import { storedFiles, upload } from '../testing/media-files';
import { runCli, startCli } from '../testing/processes';
import { signUpAt } from '../testing/recruiter';
import { scratchDataDir, scratchFolder, scratchServer } from '../testing/scratch';

async function killOnceThere(file, args, env) {
  const command = startCli(args, env);
  await vi.waitUntil(() => existsSync(file), { interval: 2, timeout: 60_000 });
  expect((await command.signal('SIGKILL')).code).toBeNull();
}

test.skipIf(TEST_SERVER)(
  'backs up a running server, and survives kills',
  { timeout: 240_000 },
  async () => {
    const [original, restored] = [{ DATA_DIR: scratchDataDir() }, { DATA_DIR: scratchFolder() }];
    const shelf = scratchFolder();
    const backup = path.join(shelf, 'backup.tgz');
    const server = await scratchServer(original);
    const recruiter = await signUpAt(server.url);
    const setLogo = async () =>
      recruiter.put('/me/profile', {
        ...PROFILE,
        logoPath: (await upload(recruiter, '/media')).path,
      });
    await setLogo();

    const unlock = await lockForBackup(original.DATA_DIR);
    const inUse = await storedFiles({ dataDir: original.DATA_DIR });
    await setLogo();
    expect(await storedFiles({ dataDir: original.DATA_DIR })).toEqual(
      expect.arrayContaining(inUse),
    );
    await unlock();

    await killOnceThere(`${backup}.partial`, ['backup', backup], original);
    await expect.poll(() => readdirSync(shelf)).toEqual([]);

    let written = 0;
    const write = async () => {
      const artists = Array.from({ length: 7 }, () => aBulkyArtist());
      written += (await server.artistApp.put('/artist-app/artists', { artists })).body.count;
    };
    await write();
    let outcome;
    void runCli(['backup', backup], original).then((ended) => (outcome = ended));
    while (!outcome) await write().then(() => sleep(250));
    expect(outcome.code).toBe(0);
    expect((await runCli(['backup', backup], original)).output).toContain('already exists');
    await server.signal('SIGTERM');
    expect((await runCli(['restore', backup], original)).output).toContain('already holds data');

    const cut = path.join(shelf, 'cut.tgz');
    await writeFile(cut, (await readFile(backup)).subarray(0, -200));
    expect((await runCli(['restore', cut], restored)).output).toContain('not a whole');
    const inRestored = (name) => path.join(restored.DATA_DIR, name);
    await killOnceThere(inRestored('restoring/unpacking/database'), ['restore', backup], restored);
    expect(await runCli(['serve'], restored)).toEqual({
      code: 1,
      output: expect.stringMatching(/^callboard: A restore into .* did not finish/),
    });
    expect((await runCli(['restore', backup], restored)).code).toBe(0);

    const copy = await scratchServer(restored);
    const again = apiClient(copy.url, recruiter.token);
    const { total } = (await again.get('/artists')).body;
    expect([total % 7, total >= 7, total <= written]).toEqual([0, true, true]);
    expect((await fetch((await again.get('/me')).body.profile.logoUrl)).status).toBe(200);
    await copy.signal('SIGTERM');

    // An archive as 0.1.0 wrote them, over a restore that stopped between its two moves.
    const old = path.join(shelf, 'old.tgz');
    await tar.create({ cwd: original.DATA_DIR, gzip: { level: 1 }, file: old }, [
      'media',
      'database',
    ]);
    await mkdir(inRestored('restoring/whole'), { recursive: true });
    await rename(inRestored('database'), inRestored('restoring/whole/database'));
    expect((await runCli(['restore', old], restored)).code).toBe(0);
    const whole = apiClient((await scratchServer(restored)).url, recruiter.token);
    expect((await whole.get('/artists')).body.total).toBe(written);
  },
);
