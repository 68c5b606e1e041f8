import { parentPort } from 'node:worker_threads';
import { Failure } from '../../timing/model/failure';
import { decodePart, type PartJob } from '../replay/decodeParts';
import type { PartOutcome } from '../replay/decodeOnThreads';

function outcomeOf(job: PartJob): PartOutcome {
  try {
    return decodePart(job);
  } catch (error) {
    if (!(error instanceof Failure)) throw error;
    return { failure: { code: error.code, message: error.message } };
  }
}

parentPort?.once('message', (job: PartJob) => {
  const outcome = outcomeOf(job);
  const buffers = 'minutes' in outcome ? outcome.minutes.map(({ buffer }) => buffer as ArrayBuffer) : [];
  parentPort?.postMessage(outcome, buffers);
});
