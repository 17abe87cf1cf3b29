import { parentPort } from 'node:worker_threads';
import { HttpError } from '../http/errors';
import { checkBatch } from './batch';

export type Verdict = string[] | Pick<HttpError, 'status' | 'code' | 'message' | 'fields'>;

function judge(bytes: Uint8Array): Verdict {
  try {
    return checkBatch(bytes);
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    return { ...error, message: error.message };
  }
}

parentPort?.on('message', (bytes: Uint8Array) => parentPort?.postMessage(judge(bytes)));
