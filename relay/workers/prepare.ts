import { parentPort } from 'node:worker_threads';
import { gzipSync } from 'node:zlib';
import { Failure } from '../../timing/model/failure';
import { decodeFiles } from '../replay/decodeFiles';
import type { PrepareJob, PrepareOutcome } from '../replay/PrepareWorker';
import { digestOf } from '../store/files';

function prepare({ streams, header }: PrepareJob): PrepareOutcome {
  try {
    const chunks: Uint8Array[] = [];
    const decoded = decodeFiles(streams, (encoded) => chunks.push(gzipSync(encoded)), header);
    const revision = digestOf(JSON.stringify(decoded), ...chunks);
    return { parts: { revision, manifest: gzipSync(JSON.stringify({ revision, ...decoded })), chunks } };
  } catch (error) {
    if (!(error instanceof Failure)) throw error;
    return { failure: { code: error.code, message: error.message } };
  }
}

parentPort?.once('message', (job: PrepareJob) => parentPort?.postMessage(prepare(job)));
