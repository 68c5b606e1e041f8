import { createStore, del, get, set } from 'idb-keyval';
import type { Vault } from './subscriptionVault';

interface SealedToken {
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  cipher: ArrayBuffer;
}

const CIPHER = 'AES-GCM';
const shelf = createStore('subscription-v1', 'tokens');

/** Browsers have no keychain, so the token is encrypted under a key that scripts cannot export. */
const encryptedVault: Vault = {
  async read(realm) {
    const sealed = await get<SealedToken>(realm, shelf);
    if (!sealed) return null;
    return new TextDecoder().decode(
      await crypto.subtle.decrypt({ name: CIPHER, iv: sealed.iv }, sealed.key, sealed.cipher),
    );
  },
  async write(realm, token) {
    const key = await crypto.subtle.generateKey({ name: CIPHER, length: 256 }, false, ['encrypt', 'decrypt']);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const cipher = await crypto.subtle.encrypt({ name: CIPHER, iv }, key, new TextEncoder().encode(token));
    await set(realm, { key, iv, cipher } satisfies SealedToken, shelf);
  },
  erase: (realm) => del(realm, shelf),
};

/** An insecure origin has no Web Crypto: there the token lives in memory and goes with the page. */
const noVault: Vault = { read: async () => null, write: async () => {}, erase: async () => {} };

export const subscriptionVault: Vault = isSecureContext ? encryptedVault : noVault;
