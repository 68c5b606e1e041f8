import { hashes, verify } from '@noble/ed25519';
import { sha512 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { getRandomBytes } from 'expo-crypto';
import { isLoopback } from '../../timing/live/loopback';
import { CHALLENGE_BYTES, proofText, relayProofSchema } from '../../timing/live/relayProof';
import { useSubscriptionStore } from '../store/useSubscriptionStore';

hashes.sha512 = sha512;

/** Holds the trusted relay's origin and public key, with a space between. */
const TRUSTED_RELAY_KEY = 'trustedRelay.v1';
const PROOF_TIMEOUT_MS = 5000;
/** Shorter than it takes to change networks, yet long enough for a burst of calls to share one proof. */
const PROOF_LIFETIME_MS = 3000;

let lastProof: { origin: string; askedAt: number; identity: Promise<string | null> } | null = null;

/** Who answers at `origin` now, or null if it proves nothing. Rejects when nothing answers. */
async function challenge(origin: string): Promise<string | null> {
  const nonce = bytesToHex(getRandomBytes(CHALLENGE_BYTES));
  // Not through the relay client, which waits for this answer before it sends anything.
  const { data } = await axios.get<unknown>(`${origin}/api/identity`, {
    params: { challenge: nonce },
    timeout: PROOF_TIMEOUT_MS,
    validateStatus: null,
  });
  const proof = relayProofSchema.safeParse(data).data;
  if (!proof) return null;
  const signed = verify(hexToBytes(proof.signature), utf8ToBytes(proofText(nonce)), hexToBytes(proof.publicKey));
  return signed ? `${origin} ${proof.publicKey}` : null;
}

function identityAt(origin: string): Promise<string | null> {
  if (lastProof?.origin !== origin || Math.abs(Date.now() - lastProof.askedAt) > PROOF_LIFETIME_MS) {
    lastProof = { origin, askedAt: Date.now(), identity: challenge(origin) };
  }
  return lastProof.identity;
}

/** Only plain HTTP across a network needs a proof: another network can give the same address to anyone. */
export function needsProof(origin: string): boolean {
  const { protocol, hostname } = new URL(origin);
  return protocol !== 'https:' && !isLoopback(hostname);
}

/** Remembers the relay that answers at `origin` as the viewer's own. False if none does. */
export async function trustRelay(origin: string): Promise<boolean> {
  if (needsProof(origin)) {
    lastProof = null;
    const identity = await identityAt(origin).catch(() => null);
    if (!identity) return false;
    await AsyncStorage.setItem(TRUSTED_RELAY_KEY, identity);
  }
  useSubscriptionStore.setState({ unprovenRelay: null });
  return true;
}

/** Whether a token may be sent to `origin` now. Rejects as any call does when the relay is out of reach. */
export async function mayReceiveToken(origin: string): Promise<boolean> {
  let proven = true;
  if (needsProof(origin)) {
    const [identity, trusted] = await Promise.all([identityAt(origin), AsyncStorage.getItem(TRUSTED_RELAY_KEY)]);
    proven = identity !== null && identity === trusted;
  }
  useSubscriptionStore.setState({ unprovenRelay: proven ? null : origin });
  return proven;
}
