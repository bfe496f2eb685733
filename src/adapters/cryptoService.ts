import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { CryptoService } from '../services/deviceServices';

export function createCryptoService(): CryptoService {
  return {
    createUuid: () => randomUUID(),
    calculateSha1: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA1, text),
  };
}
