import { CACHE_LIMIT_BYTES } from '../constants/limits';
import { cacheStorage } from './cacheStorage';
import { DeviceCache } from './DeviceCache';

export const sessionCache = new DeviceCache(cacheStorage, CACHE_LIMIT_BYTES);
