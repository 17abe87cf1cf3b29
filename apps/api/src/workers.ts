import { pathToFileURL } from 'node:url';
import { Worker, type WorkerOptions } from 'node:worker_threads';
import { packageFile } from './paths';

const IS_SOURCE = import.meta.url.endsWith('.ts');

/** Starts a thread on `apps/api/src/NAME.worker.ts`, or on what the build made of that file. */
export function startWorker(name: string, options: WorkerOptions = {}) {
  if (!IS_SOURCE) return new Worker(packageFile(`dist/${name}.worker.js`), options);
  // A thread does not inherit the loader that reads TypeScript.
  const loader = JSON.stringify(import.meta.resolve('tsx/esm/api'));
  const entry = JSON.stringify(pathToFileURL(packageFile(`apps/api/src/${name}.worker.ts`)));
  const script = `import(${loader}).then((tsx) => (tsx.register(), import(${entry})))`;
  return new Worker(script, { ...options, eval: true, execArgv: [] });
}
