import type { Access } from '../../timing/live/protocol';
import type { SubscriptionToken } from '../../timing/live/token';

export type LockCause =
  | 'signedOut'
  | 'archive'
  | 'expired'
  | 'unprovenRelay'
  | 'freeAccount'
  | 'checking'
  | 'withheld'
  | 'misplaced'
  | 'tooManyAccounts';

interface Circumstances {
  reason: 'live' | 'archive';
  token: SubscriptionToken | null;
  expired: boolean;
  unprovenRelay: boolean;
  access: Access | null;
}

/** Why a viewer cannot see something that a sign-in opens. */
export function lockCause({ reason, token, expired, unprovenRelay, access }: Circumstances): LockCause {
  if (!token) return expired ? 'expired' : reason === 'live' ? 'signedOut' : 'archive';
  if (unprovenRelay) return 'unprovenRelay';
  if (reason === 'archive') return 'archive';
  if (access === 'misplaced' || access === 'tooManyAccounts') return access;
  if (!token.paid) return 'freeAccount';
  return access === 'withheld' ? 'withheld' : 'checking';
}
