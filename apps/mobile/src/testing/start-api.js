const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { createInterface } = require('node:readline');

/** Screen tests talk to the real API, which runs in a process of its own. */
module.exports = async ({ rootDir }) => {
  const server = spawn(process.execPath, ['--import', 'tsx', 'e2e/support/serve.ts'], {
    cwd: path.join(rootDir, '../..'),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [url] = await Promise.race([
    once(createInterface(server.stdout), 'line'),
    once(server, 'exit'),
  ]);
  if (typeof url !== 'string') throw new Error('The test API did not start.');
  process.env.TEST_API_URL = url;
  globalThis.testApi = server;
};
