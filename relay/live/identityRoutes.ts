import { createPrivateKey, createPublicKey, generateKeyPairSync, sign, type KeyObject } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { challengeSchema, proofText, type RelayProof } from '../../timing/live/relayProof';
import { parseInput } from '../http/request';
import { messageOf, type Log } from '../runtime/log';

const KEY_FILE = 'identity.v1.pem';
const OWNER_ONLY = 0o600;

const querySchema = z.object({ challenge: challengeSchema });

async function loadKey(file: string, log: Log): Promise<KeyObject> {
  try {
    const key = createPrivateKey(await readFile(file));
    if (key.asymmetricKeyType === 'ed25519') return key;
  } catch {
    // There is none yet, or it is damaged: apps will ask their owner to trust the new one.
  }
  const { privateKey } = generateKeyPairSync('ed25519');
  try {
    await mkdir(dirname(file), { recursive: true });
    await writeFile(file, privateKey.export({ type: 'pkcs8', format: 'pem' }), { mode: OWNER_ONLY, flush: true });
  } catch (error) {
    log.warn(`Could not save the relay's key, so phones must trust it again after a restart: ${messageOf(error)}`);
  }
  return privateKey;
}

/** Lets an app check, before it sends a token over plain HTTP, that this is the relay it was set up with. */
export async function identityRoutes(
  app: FastifyInstance,
  { dataDir, log }: { dataDir: string; log: Log },
): Promise<void> {
  let loading: Promise<KeyObject> | undefined;

  app.get('/api/identity', async (request, reply): Promise<RelayProof> => {
    const { challenge } = parseInput(querySchema, request.query);
    const key = await (loading ??= loadKey(join(dataDir, KEY_FILE), log));
    reply.header('cache-control', 'no-store');
    return {
      publicKey: Buffer.from(createPublicKey(key).export({ format: 'jwk' }).x ?? '', 'base64url').toString('hex'),
      signature: sign(null, Buffer.from(proofText(challenge)), key).toString('hex'),
    };
  });
}
