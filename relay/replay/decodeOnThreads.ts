import { once } from 'node:events';
import type { SessionHeader } from '../../timing/model/calendar';
import { Failure, type FailureCode } from '../../timing/model/failure';
import { CHUNK_PARTS } from '../../timing/replay/chunk';
import type { Limits } from '../limits';
import { codeOf } from '../runtime/log';
import { startWorker } from '../runtime/packageFiles';
import { decodePart, jobFor, joinSession } from './decodeParts';
import type { DecodedPart, EncodedSession, PartJob, SessionFiles } from './decodeParts';

export type PartOutcome = DecodedPart | { failure: { code: FailureCode; message: string } };

/** Nearly all that decoding allocates dies young, so a small nursery saves memory and costs little time. */
const NURSERY_MB = 3;

/** A thread takes its memory with it when it ends. */
async function runOnThread(job: PartJob, heapMb: number, signal: AbortSignal): Promise<DecodedPart> {
  const resourceLimits = { maxOldGenerationSizeMb: heapMb, maxYoungGenerationSizeMb: NURSERY_MB };
  const worker = startWorker('prepare', { resourceLimits }).on('error', () => {});
  // Small buffers are slices of a pool that others share, and are copied instead.
  const whole = Object.values(job.files).filter((bytes) => bytes.length === bytes.buffer.byteLength);
  const buffers = whole.map((bytes) => bytes.buffer as ArrayBuffer);
  try {
    worker.postMessage(job, buffers);
    const [outcome] = (await once(worker, 'message', { signal })) as [PartOutcome];
    if ('failure' in outcome) throw new Failure(outcome.failure.code, outcome.failure.message);
    return outcome;
  } catch (error) {
    if (codeOf(error) !== 'ERR_WORKER_OUT_OF_MEMORY') throw signal.reason ?? error;
    throw new Failure('tooLarge', `Preparing the session needs over the limit of ${heapMb} MB of memory.`);
  } finally {
    await worker.terminate();
  }
}

/** Decodes a session's timing, positions and telemetry side by side. Takes the files' buffers from the caller. */
export async function decodeOnThreads(
  files: SessionFiles,
  header: SessionHeader,
  { workerHeapMb, prepareMs }: Limits,
  stop?: AbortSignal,
): Promise<EncodedSession> {
  const ended = new AbortController();
  const signal = AbortSignal.any(stop ? [ended.signal, stop] : [ended.signal]);
  const tooSlow = new Failure('tooLarge', `Preparing the session took over the limit of ${prepareMs / 1000} s.`);
  const deadline = setTimeout(() => ended.abort(tooSlow), prepareMs);
  const run = async (job: PartJob): Promise<DecodedPart> =>
    job.part !== 'lines' && Object.keys(job.files).length === 0
      ? decodePart({ ...job, openings: {} })
      : runOnThread(job, workerHeapMb, signal);
  try {
    const jobs = CHUNK_PARTS.map((part) => jobFor(part, files, header));
    return joinSession(await Promise.all(jobs.map(run)));
  } finally {
    clearTimeout(deadline);
    ended.abort();
  }
}
