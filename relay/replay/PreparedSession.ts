import { promisify } from 'node:util';
import { gunzipSync, gzip } from 'node:zlib';
import pLimit from 'p-limit';
import { z } from 'zod';
import { sessionHeaderSchema } from '../../timing/model/calendar';
import { Failure } from '../../timing/model/failure';
import { chunkIndexAt, decodeChunk, type Chunk } from '../../timing/replay/chunk';
import { REPLAY_VERSION, type ReplayManifest } from '../../timing/replay/manifest';
import { digestOf } from '../store/files';
import type { EncodedSession } from './decodeParts';

const FILE_VERSION = 1;
const LENGTH_BYTES = 4;
/** Leaves one of Node's four helper threads to other requests' files. */
const COMPRESSING_AT_ONCE = 3;

/** What a session was prepared from, which tells when to prepare it again. */
const provenanceSchema = z.object({
  build: z.string(),
  preparedAt: z.number(),
  /** The state of a folder's files at the time; null for a host. */
  stamp: z.string().nullable(),
  /** Official topics that were not published. */
  missing: z.array(z.string()),
  generating: z.boolean(),
});

const headSchema = z.object({
  fileVersion: z.literal(FILE_VERSION),
  replayVersion: z.literal(REPLAY_VERSION),
  revision: z.string(),
  header: sessionHeaderSchema,
  provenance: provenanceSchema,
  sizes: z.array(z.number()),
});

/** A manifest and its chunks, each gzipped as it goes on the wire. */
interface SessionParts {
  revision: string;
  manifest: Uint8Array;
  chunks: Uint8Array[];
}

const compress = promisify(gzip);

export async function compressSession({ decoded, chunk }: EncodedSession): Promise<SessionParts> {
  const indexes = Array.from({ length: chunkIndexAt(decoded.durationMs) + 1 }, (_, index) => index);
  const chunks = await pLimit(COMPRESSING_AT_ONCE).map(indexes, (index) => compress(chunk(index)));
  const revision = digestOf(JSON.stringify(decoded), ...chunks);
  return { revision, manifest: await compress(JSON.stringify({ revision, ...decoded })), chunks };
}

/** A session as one file: the length of a JSON head, the head, the manifest, then the chunks. */
export class PreparedSession {
  private readonly parts: Buffer[];

  private constructor(
    readonly bytes: Buffer,
    readonly head: z.infer<typeof headSchema>,
  ) {
    let end = LENGTH_BYTES + bytes.readUInt32BE();
    this.parts = head.sizes.map((size) => bytes.subarray(end, (end += size)));
  }

  static pack(
    { revision, manifest, chunks }: SessionParts,
    about: Pick<PreparedSession['head'], 'header' | 'provenance'>,
  ): PreparedSession {
    const parts = [manifest, ...chunks];
    const sizes = parts.map((part) => part.length);
    const head = { fileVersion: FILE_VERSION, replayVersion: REPLAY_VERSION, revision, ...about, sizes } as const;
    const written = Buffer.from(JSON.stringify(head));
    const bytes = Buffer.concat([Buffer.alloc(LENGTH_BYTES), written, ...parts]);
    bytes.writeUInt32BE(written.length);
    return new PreparedSession(bytes, head);
  }

  /** Null for a file of another version. */
  static unpack(bytes: Buffer): PreparedSession | null {
    try {
      const written = bytes.toString('utf8', LENGTH_BYTES, LENGTH_BYTES + bytes.readUInt32BE());
      return new PreparedSession(bytes, headSchema.parse(JSON.parse(written)));
    } catch {
      return null;
    }
  }

  get gzippedManifest(): Buffer {
    return this.parts[0]!;
  }

  gzippedChunk(index: number): Buffer {
    const part = index >= 0 && this.parts[index + 1];
    if (!part) throw new Failure('unknown', `There is no chunk ${index}: the last is ${this.parts.length - 2}.`);
    return part;
  }

  manifest(): ReplayManifest {
    return JSON.parse(gunzipSync(this.gzippedManifest).toString());
  }

  chunk(index: number): Chunk {
    // Copied, so that the chunk starts at the beginning of its own buffer, as it does in the app.
    return decodeChunk(new Uint8Array(gunzipSync(this.gzippedChunk(index))));
  }
}
