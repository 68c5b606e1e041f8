import { z } from 'zod';

const hexOfBytes = (count: number) => z.string().regex(new RegExp(`^[\\da-f]{${count * 2}}$`));

export const CHALLENGE_BYTES = 16;
export const challengeSchema = hexOfBytes(CHALLENGE_BYTES);

/** A relay's Ed25519 key, and its signature of `proofText`. */
export const relayProofSchema = z.object({ publicKey: hexOfBytes(32), signature: hexOfBytes(64) });
export type RelayProof = z.infer<typeof relayProofSchema>;

export const proofText = (challenge: string): string => `live-f1-timing relay proof ${challenge}`;
