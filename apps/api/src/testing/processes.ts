import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { packageFile } from '../paths';
import { apiClient } from './client';
import { ARTIST_API_KEY, LIFTED_LIMITS } from './fixtures';

type Env = Record<string, string | undefined>;

const BUILT_CLI = packageFile('dist/cli.js');

/** Starts the built `callboard` command with these settings and no inherited ones. */
export function startCli(args: string[], env: Env, cli = BUILT_CLI) {
  const child = spawn(process.execPath, [cli, ...args], { env });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => {
      output += chunk;
      child.emit('output');
    });
  }
  const ended = once(child, 'close').then(([code]) => ({ code: code as number | null, output }));
  return {
    ended,
    signal(name: NodeJS.Signals) {
      child.kill(name);
      return ended;
    },
    async printed(pattern: RegExp) {
      for (;;) {
        const match = pattern.exec(output);
        if (match) return match;
        const next = await Promise.race([once(child, 'output'), ended]);
        if ('code' in next) throw new Error(`callboard ${args[0]} ended early:\n${output}`);
      }
    },
  };
}

export const runCli = (args: string[], env: Env) => startCli(args, env).ended;

export async function startServer(env: Env, command = 'serve', cli = BUILT_CLI) {
  const server = startCli([command], { PORT: '0', ARTIST_API_KEY, ...LIFTED_LIMITS, ...env }, cli);
  const [, origin] = await server.printed(/running at (\S+)\n/);
  const url = `${origin}/api`;
  return {
    ...server,
    origin,
    url,
    anonymous: apiClient(url),
    artistApp: apiClient(url, ARTIST_API_KEY),
  };
}
