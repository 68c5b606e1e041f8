import * as SecureStore from 'expo-secure-store';
import type { Realm } from '../../timing/live/realm';

export interface Vault {
  read(realm: Realm): Promise<string | null>;
  write(realm: Realm, token: string): Promise<void>;
  erase(realm: Realm): Promise<void>;
}

const keyOf = (realm: Realm): string => `subscription.v1.${realm}`;

/** The device's keychain. The entry stays out of backups and of other devices. */
export const subscriptionVault: Vault = {
  read: (realm) => SecureStore.getItemAsync(keyOf(realm)),
  write: (realm, token) =>
    SecureStore.setItemAsync(keyOf(realm), token, { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  erase: (realm) => SecureStore.deleteItemAsync(keyOf(realm)),
};
