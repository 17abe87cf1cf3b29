// Installs the packed tarball outside the checkout, and runs both serving commands from it.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { apiClient } from '../apps/api/src/testing/client';
import { startServer } from '../apps/api/src/testing/processes';
import { signUpAt } from '../apps/api/src/testing/recruiter';

const folder = await mkdtemp(path.join(tmpdir(), 'callboard-package-'));
const npm = (...args: string[]) =>
  execFileSync('npm', [...args, '--loglevel=error'], { stdio: 'inherit' });

async function check(command: string, expectedArtists: (total: number) => boolean) {
  const cli = path.join(folder, 'node_modules/.bin/callboard');
  const server = await startServer({ DATA_DIR: path.join(folder, 'data') }, command, cli);
  try {
    const page = await apiClient(server.origin).get('/talent');
    const script = /<script src="([^"]+)"/.exec(page.body)?.[1] ?? 'no script';
    assert.equal((await apiClient(server.origin).get(script)).status, 200);
    const recruiter = await signUpAt(server.url);
    assert.equal((await recruiter.get('/cities?q=bombay')).body.items[0].name, 'Mumbai');
    assert.ok(expectedArtists((await recruiter.get('/artists')).body.total));
  } finally {
    assert.equal((await server.signal('SIGTERM')).code, 0);
  }
  console.log(`callboard ${command} runs from the package.`);
}

try {
  npm('pack', '--pack-destination', folder);
  const [tarball] = await readdir(folder);
  npm('install', '--prefix', folder, '--no-audit', '--no-fund', path.join(folder, tarball));
  await check('demo', (total) => total > 9000);
  await check('serve', (total) => total === 0);
} finally {
  await rm(folder, { recursive: true, force: true });
}
