import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import type { SessionHeader } from '../../timing/model/calendar';
import { Failure, type FailureCode } from '../../timing/model/failure';
import { CHUNK_PARTS, type ChunkPart } from '../../timing/replay/chunk';
import type { Limits } from '../limits';
import { codeOf } from '../runtime/log';
import { startWorker } from '../runtime/packageFiles';
import { jobFor, joinSession } from './decodeParts';
import type { DecodedPart, EncodedSession, PartJob, SessionFiles } from './decodeParts';

export type PartOutcome = DecodedPart | { failure: { code: FailureCode; message: string } };

/** Nearly all that decoding allocates dies young, so a small nursery saves memory and costs no time. */
const NURSERY_MB = 6;

interface Thread {
  part: ChunkPart;
  worker: Worker;
  outcome: Promise<PartOutcome[]>;
}

async function runOn({ worker, outcome }: Thread, job: PartJob): Promise<DecodedPart> {
  // Small buffers are slices of a pool that others share, and are copied instead.
  const whole = Object.values(job.files).filter((bytes) => bytes.length === bytes.buffer.byteLength);
  const buffers = whole.map((bytes) => bytes.buffer as ArrayBuffer);
  worker.postMessage(job, buffers);
  const [answer] = (await outcome) as [PartOutcome];
  if ('failure' in answer) throw new Failure(answer.failure.code, answer.failure.message);
  return answer;
}

/**
 * Threads for one session: its timing, positions and telemetry are decoded side by side.
 * They start up while the files are read, and take their memory with them when they end.
 */
export class DecodingTeam {
  private readonly ended = new AbortController();
  private readonly threads: Thread[];

  constructor(private readonly limits: Limits) {
    const resourceLimits = { maxOldGenerationSizeMb: limits.workerHeapMb, maxYoungGenerationSizeMb: NURSERY_MB };
    this.threads = CHUNK_PARTS.map((part) => {
      const worker = startWorker('prepare', { resourceLimits }).on('error', () => {});
      const outcome = once(worker, 'message', { signal: this.ended.signal });
      outcome.catch(() => {});
      return { part, worker, outcome };
    });
  }

  /** Takes the files' buffers away from the caller. */
  async decode(files: SessionFiles, header: SessionHeader): Promise<EncodedSession> {
    const { workerHeapMb, prepareMs } = this.limits;
    const tooSlow = new Failure('tooLarge', `Preparing the session took over the limit of ${prepareMs / 1000} s.`);
    const deadline = setTimeout(() => this.ended.abort(tooSlow), prepareMs);
    const jobs = this.threads.map((thread) => [thread, jobFor(thread.part, files, header)] as const);
    try {
      return joinSession(await Promise.all(jobs.map(([thread, job]) => runOn(thread, job))));
    } catch (error) {
      if (codeOf(error) !== 'ERR_WORKER_OUT_OF_MEMORY') throw this.ended.signal.reason ?? error;
      throw new Failure('tooLarge', `Preparing the session needs over the limit of ${workerHeapMb} MB of memory.`);
    } finally {
      clearTimeout(deadline);
    }
  }

  end(): void {
    this.ended.abort(new Failure('internal', 'The relay is shutting down.'));
    for (const { worker } of this.threads) void worker.terminate();
  }
}
