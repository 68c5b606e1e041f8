import { generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { issueToken } from '../../stand-in/tokens';
import { proofText } from '../../timing/live/relayProof';

const { keychain, storage, get } = vi.hoisted(() => ({ keychain: new Map(), storage: new Map(), get: vi.fn() }));
vi.mock('axios', () => ({ default: { get } }));
vi.mock('expo-crypto', () => ({ getRandomBytes: (count) => new Uint8Array(randomBytes(count)) }));
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: { getItem: async (key) => storage.get(key) ?? null, setItem: async (key, value) => storage.set(key, value) },
}));
vi.mock('./subscriptionVault', () => ({
  subscriptionVault: {
    read: async (realm) => keychain.get(realm) ?? null,
    erase: async (realm) => keychain.delete(realm),
  },
}));

const HOME = 'http://relay.home.invalid:8787';

function relay() {
  const { publicKey, privateKey } = generateKeyPairSync('ed25519');
  return (challenge) => ({
    publicKey: Buffer.from(publicKey.export({ format: 'jwk' }).x, 'base64url').toString('hex'),
    signature: sign(null, Buffer.from(proofText(challenge)), privateKey).toString('hex'),
  });
}

/** Some time later, this is who has the relay's address. */
function answerWith(prove) {
  vi.advanceTimersByTime(10_000);
  get.mockImplementation(async (_url, { params }) => ({ data: prove(params.challenge) }));
}

async function startApp(lifetimeS = 3600) {
  const token = issueToken({ plan: 'paid', lifetimeS });
  keychain.set('real', token);
  vi.resetModules();
  const { useSubscriptionStore } = await import('../store/useSubscriptionStore');
  return {
    token,
    state: useSubscriptionStore.getState,
    ...(await import('./subscription')),
    ...(await import('./relayTrust')),
  };
}

beforeEach(() => {
  vi.useFakeTimers();
  storage.clear();
  get.mockReset();
});
afterEach(() => vi.useRealTimers());

describe('the app sends its token', () => {
  it('to loopback and over HTTPS without a proof, and never for the demo', async () => {
    const { token, tokenFor } = await startApp();
    for (const origin of ['http://127.0.0.1:8787', 'http://localhost:8787', 'https://relay.home.invalid']) {
      expect(await tokenFor(2026, origin)).toBe(token);
      expect(await tokenFor('demo', origin)).toBeNull();
    }
    expect(get).not.toHaveBeenCalled();
  });

  it('over plain HTTP only to the relay that was trusted, while it proves to be the same', async () => {
    const { token, tokenFor, trustRelay, state } = await startApp();
    const mine = relay();
    answerWith(mine);
    expect(await tokenFor(2026, HOME)).toBeNull();
    expect(await trustRelay(HOME)).toBe(true);
    expect(await tokenFor(2026, HOME)).toBe(token);

    const overheard = mine(get.mock.lastCall[1].params.challenge);
    for (const other of [relay(), () => overheard, () => '<html>Hotel login</html>']) {
      answerWith(other);
      expect(await tokenFor(2026, HOME)).toBeNull();
      expect(state()).toMatchObject({ unprovenRelay: HOME, tokens: { real: { value: token } } });
    }
    answerWith(mine);
    expect(await tokenFor(2026, HOME)).toBe(token);
    expect(JSON.stringify([get.mock.calls, [...storage]])).not.toContain(token);
  });
});

describe('a token is deleted', () => {
  it('the moment it expires', async () => {
    const { restoreSubscription, state } = await startApp(100);
    await restoreSubscription();
    vi.advanceTimersByTime(98_000);
    expect(state().expired.real).toBe(false);
    vi.advanceTimersByTime(2000);
    expect([state().tokens.real, state().expired.real, keychain.size]).toEqual([null, true, 0]);
  });

  it('at the start, if it expired while the app was closed', async () => {
    const { tokenFor, state } = await startApp(-1);
    expect(await tokenFor(2026, 'http://localhost')).toBeNull();
    expect([state().expired.real, keychain.size]).toEqual([true, 0]);
  });
});
