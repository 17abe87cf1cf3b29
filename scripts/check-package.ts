// Installs Callboard globally under a prefix of its own, and runs its commands outside the checkout.
// It comes from the packed tarball, or with `--git` from the last commit by a git URL.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { apiClient } from '../apps/api/src/testing/client';
import { aBulkyArtist } from '../apps/api/src/testing/fixtures';
import { startCli, startServer } from '../apps/api/src/testing/processes';
import { signUpAt } from '../apps/api/src/testing/recruiter';
import { inviteArtist, publishCall } from '../apps/api/src/testing/workflow';

const folder = await mkdtemp(path.join(tmpdir(), 'callboard-package-'));
const cli = path.join(folder, 'bin/callboard');
const env = { DATA_DIR: path.join(folder, 'data') };
const run = (command: string, ...args: string[]) =>
  execFileSync(command, args, { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] }).trim();

async function source() {
  if (process.argv.includes('--git')) {
    const url = `git+${pathToFileURL(process.cwd())}#${run('git', 'rev-parse', 'HEAD')}`;
    return ['--install-links', url];
  }
  run('npm', 'pack', '--loglevel=error', '--pack-destination', folder);
  return (await readdir(folder)).map((tarball) => path.join(folder, tarball));
}

async function check(command: string, expectedArtists: (total: number) => boolean) {
  const server = await startServer(env, command, cli);
  try {
    const page = await apiClient(server.origin).get('/talent');
    const script = /<script src="([^"]+)"/.exec(page.body)?.[1] ?? 'no script';
    assert.equal((await apiClient(server.origin).get(script)).status, 200);
    const recruiter = await signUpAt(server.url);
    assert.equal((await recruiter.get('/cities?q=bombay')).body.items[0].name, 'Mumbai');
    assert.ok(expectedArtists((await recruiter.get('/artists')).body.total));

    // Large enough to be checked in a thread.
    const artists = Array.from({ length: 5 }, () => aBulkyArtist({ skills: ['Zorbing'] }));
    await server.artistApp.put('/artist-app/artists', { artists });
    const { items } = (await recruiter.get('/artists?skills=zorbing')).body;
    assert.equal(items.length, artists.length);
    await inviteArtist(recruiter, (await publishCall(recruiter)).id, items[0].id);
  } finally {
    assert.equal((await server.signal('SIGTERM')).code, 0);
  }
  console.log(`callboard ${command} runs from the package.`);
}

try {
  const quiet = ['--loglevel=error', '--no-audit', '--no-fund'];
  run('npm', 'install', '--global', '--prefix', folder, ...quiet, ...(await source()));
  process.chdir(folder);
  await check('demo', (total) => total > 9000);
  await check('serve', (total) => total === 0);
  assert.equal((await startCli(['backup', 'backup.tgz'], env, cli).ended).code, 0);
} finally {
  await rm(folder, { recursive: true, force: true });
}
