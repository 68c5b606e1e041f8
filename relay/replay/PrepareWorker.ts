import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import type { SessionHeader } from '../../timing/model/calendar';
import { Failure, type FailureCode } from '../../timing/model/failure';
import type { Limits } from '../limits';
import { codeOf } from '../runtime/log';
import { startWorker } from '../runtime/packageFiles';
import type { SessionParts } from './PreparedSession';

export interface PrepareJob {
  streams: Record<string, Uint8Array>;
  header: SessionHeader;
}

export type PrepareOutcome = { parts: SessionParts } | { failure: { code: FailureCode; message: string } };

/** A thread for one session. It starts up while the files are read, and takes its memory with it when it ends. */
export class PrepareWorker {
  private readonly worker: Worker;
  private readonly ended = new AbortController();
  private readonly outcome: Promise<PrepareOutcome[]>;

  constructor(private readonly limits: Limits) {
    this.worker = startWorker('prepare', { resourceLimits: { maxOldGenerationSizeMb: limits.workerHeapMb } });
    this.outcome = once(this.worker, 'message', { signal: this.ended.signal });
    this.outcome.catch(() => {});
  }

  /** Takes the job's buffers away from the caller. */
  async run(job: PrepareJob): Promise<SessionParts> {
    const { workerHeapMb, prepareMs } = this.limits;
    const tooSlow = new Failure('tooLarge', `Preparing the session took over the limit of ${prepareMs / 1000} s.`);
    const deadline = setTimeout(() => this.ended.abort(tooSlow), prepareMs);
    // Small buffers are slices of a pool that others share, and are copied instead.
    const whole = Object.values(job.streams).filter((bytes) => bytes.length === bytes.buffer.byteLength);
    this.worker.postMessage(
      job,
      whole.map((bytes) => bytes.buffer as ArrayBuffer),
    );
    try {
      const [outcome] = (await this.outcome) as [PrepareOutcome];
      if ('failure' in outcome) throw new Failure(outcome.failure.code, outcome.failure.message);
      return outcome.parts;
    } catch (error) {
      if (codeOf(error) !== 'ERR_WORKER_OUT_OF_MEMORY') throw this.ended.signal.reason ?? error;
      throw new Failure('tooLarge', `Preparing the session needs over the limit of ${workerHeapMb} MB of memory.`);
    } finally {
      clearTimeout(deadline);
    }
  }

  end(): void {
    this.ended.abort(new Failure('internal', 'The relay is shutting down.'));
    this.worker.on('error', () => {});
    void this.worker.terminate();
  }
}
