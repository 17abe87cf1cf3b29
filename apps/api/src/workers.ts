import { pathToFileURL } from 'node:url';
import { Worker, type WorkerOptions } from 'node:worker_threads';
import { packageFile } from './paths';

const IS_SOURCE = import.meta.url.endsWith('.ts');

const builtFile = (name: string) => packageFile(`dist/${name}.worker.js`);
const sourceFile = (name: string) => packageFile(`apps/api/src/${name}.worker.ts`);

/** The arguments with which Node runs such a file as a process of its own. */
export const workerArguments = (name: string) =>
  IS_SOURCE ? ['--import', import.meta.resolve('tsx/esm'), sourceFile(name)] : [builtFile(name)];

/** Starts a thread on `apps/api/src/NAME.worker.ts`, or on what the build made of that file. */
export function startWorker(name: string, options: WorkerOptions = {}) {
  if (!IS_SOURCE) return new Worker(builtFile(name), options);
  // A thread does not inherit the loader that reads TypeScript.
  const loader = JSON.stringify(import.meta.resolve('tsx/esm/api'));
  const entry = JSON.stringify(pathToFileURL(sourceFile(name)));
  const script = `import(${loader}).then((tsx) => (tsx.register(), import(${entry})))`;
  return new Worker(script, { ...options, eval: true, execArgv: [] });
}
