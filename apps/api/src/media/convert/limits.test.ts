import { expect, test, vi } from 'vitest';
import { scratchFolder } from '../../testing/scratch';
import { lane } from './lanes';
import { runProgram } from './run-program';

const jobOf = (uploader: string, signal?: AbortSignal) => ({
  source: '',
  folder: scratchFolder(),
  uploader,
  signal,
});
const FOREVER = ['-e', 'for (;;);'];

test("a full lane refuses at once, serves a newcomer before another's pile, and recovers", async () => {
  const inLane = lane(1);
  const started: string[] = [];
  const add = (uploader: string) =>
    inLane({ source: '', folder: '', uploader }, async () => started.push(uploader));
  const pileOf = (uploader: string) => Array.from({ length: 32 }, () => add(uploader));

  const jobs = [...pileOf('a'), add('a'), add('b'), ...pileOf('c'), ...pileOf('d')];
  const refused = (await Promise.allSettled(jobs)).flatMap((outcome, place) =>
    outcome.status === 'rejected' ? [[place, outcome.reason.reason]] : [],
  );
  expect(refused).toEqual([32, 97].map((place) => [place, 'busy']));
  expect(started.slice(0, 5)).toEqual(['a', 'b', 'c', 'd', 'a']);
  expect(await add('a')).toBe(97);
});

test('a program is stopped when its time is up, or when nobody waits for it', async () => {
  await expect(runProgram(jobOf('a'), 0.2, process.execPath, FOREVER)).rejects.toThrow(/too long/);
  const abandoned = jobOf('a', AbortSignal.timeout(200));
  await expect(runProgram(abandoned, 600, process.execPath, FOREVER)).rejects.toThrow(/aborted/);
});

test("a program does not get the server's secrets", async () => {
  vi.stubEnv('ARTIST_API_KEY', 'secret');
  const script = ['-p', 'Object.keys(process.env).join()'];
  const { stdout } = await runProgram(jobOf('a'), 60, process.execPath, script);
  expect(stdout).toContain('PATH');
  expect(stdout).not.toContain('ARTIST_API_KEY');
});
