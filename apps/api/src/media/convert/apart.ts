import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { workerArguments } from '../../workers';
import { MediaRefusal } from '../formats';
import type { Job } from './job';
import { inProcessLane } from './lanes';
import { runProgram } from './run-program';
import type { Outcome, Tasks } from './tasks.worker';

const MAX_SECONDS = 120;
const MAX_HEAP_MB = 512;

/**
 * Does a task in a process of its own. Unlike a thread, that can be stopped in the middle of native
 * code, gives all its memory back, and takes nothing with it when a decoder crashes.
 */
export function doApart<Task extends keyof Tasks>(job: Job, task: Task) {
  return inProcessLane(job, async () => {
    const outcomeFile = path.join(job.folder, 'outcome.json');
    const { hasFailed, wasKilled, stderr } = await runProgram(job, MAX_SECONDS, process.execPath, [
      `--max-old-space-size=${MAX_HEAP_MB}`,
      ...workerArguments('media/convert/tasks'),
      ...[task, job.source, outcomeFile],
    ]);
    if (wasKilled) {
      throw new MediaRefusal('This file takes too much memory. Send a smaller one.', 'tooLarge');
    }
    if (hasFailed) throw new Error(`The media converter failed: ${stderr}`);
    const outcome: Outcome<Task> = JSON.parse(await readFile(outcomeFile, 'utf8'));
    if ('refusal' in outcome) throw new MediaRefusal(outcome.refusal, outcome.reason);
    return outcome.result;
  });
}
