import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { MediaRefusal } from '../formats';
import type { Job } from './job';

const KEPT_OUTPUT = 256 * 1024;

const running = new Set<ChildProcess>();
process.once('exit', () => running.forEach((child) => child.kill('SIGKILL')));

/** Runs a program in the job's folder: for a limited time, behind the server, without its secrets. */
export async function runProgram(
  { folder, signal }: Job,
  seconds: number,
  command: string,
  args: string[],
) {
  signal?.throwIfAborted();
  const { PATH, LD_LIBRARY_PATH, SystemRoot } = process.env;
  const child = spawn(command, args, {
    cwd: folder,
    env: { PATH, LD_LIBRARY_PATH, SystemRoot },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  await once(child, 'spawn');
  const printed = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr'] as const) {
    child[name].setEncoding('utf8').on('data', (text: string) => {
      printed[name] = (printed[name] + text).slice(-KEPT_OUTPUT);
    });
  }
  const stop = () => child.kill('SIGKILL');
  const timer = setTimeout(stop, seconds * 1000);
  signal?.addEventListener('abort', stop);
  running.add(child);
  try {
    if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
  } catch {
    // It has ended already, or the server itself runs at a lower priority.
  }

  const [code] = await once(child, 'close');
  running.delete(child);
  clearTimeout(timer);
  signal?.removeEventListener('abort', stop);
  signal?.throwIfAborted();
  if (child.killed) {
    throw new MediaRefusal('This file takes too long to convert. Send a smaller one.', 'tooLarge');
  }
  return { ...printed, hasFailed: code !== 0, wasKilled: code === null };
}
