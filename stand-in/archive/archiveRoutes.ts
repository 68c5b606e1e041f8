import { extname } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { tokenOf } from '../../relay/http/request';
import { sendRange } from '../../relay/http/send';
import { digestOf } from '../../relay/store/files';
import { isRefusal, refuse, type Faults } from '../faults';
import type { Season } from '../season';
import { accountOf } from '../tokens';
import { indexFile, jsonFile } from './indexFiles';

const ACCESS_DENIED =
  '<?xml version="1.0" encoding="UTF-8"?>\n<Error><Code>AccessDenied</Code><Message>Access Denied</Message></Error>';

const CONTENT_TYPES: Record<string, string> = {
  '.json': 'application/json',
  '.mp3': 'audio/mpeg',
  '.wav': 'audio/wav',
};

interface Host {
  season: Season;
  faults: Faults;
  isStreaming(): boolean;
}

export async function archiveRoutes(app: FastifyInstance, { season, faults, isStreaming }: Host): Promise<void> {
  async function fileAt(path: string): Promise<Buffer | null> {
    if (path === 'StreamingStatus.json') return jsonFile({ Status: isStreaming() ? 'Available' : 'Offline' });
    // The stream of ArchiveStatus never reaches `Complete`, so its keyframe cannot be merged from it.
    const stored = path.endsWith('/ArchiveStatus.json') ? null : await season.read(path);
    if (stored) return stored;
    const index = await indexFile(season, path);
    return index && jsonFile(index);
  }

  app.get<{ Params: { '*': string } }>('/static/*', async (request, reply) => {
    const path = request.params['*'];
    const fault = path.includes(faults.archivePath) ? faults.archive : 'none';
    if (isRefusal(fault)) return refuse(reply, fault);
    if (faults.archiveNeedsToken && !accountOf(tokenOf(request))) return refuse(reply, '401');

    const file = await fileAt(path);
    if (!file) return reply.code(403).type('application/xml').send(ACCESS_DENIED);
    if (fault === 'cut') {
      const { raw } = reply.hijack();
      raw.writeHead(200, { 'content-length': file.length });
      raw.write(file.subarray(0, file.length >> 1), () => raw.destroy());
      return reply;
    }
    const tag = digestOf(file);
    if (request.headers['if-none-match'] === `"${tag}"`) return reply.code(304).send();
    return sendRange(reply.type(CONTENT_TYPES[extname(path)] ?? 'application/octet-stream'), file, tag);
  });
}
