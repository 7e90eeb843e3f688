import { Platform } from 'react-native';
import type { NfcAvailability, NfcReadResult } from '../../src/adapters/nfc-reader.ts';

export function createFakeNfcReader() {
  let resolveRead: ((result: NfcReadResult) => void) | null = null;
  const reader = {
    availability: 'ready' as NfcAvailability,
    canListenContinuously: Platform.OS === 'android',
    getAvailability: async () => reader.availability,
    openNfcSettings: jest.fn(),
    readTag: ({ signal }) =>
      new Promise<NfcReadResult>((resolve) => {
        resolveRead = resolve;
        signal.addEventListener('abort', () => {
          if (resolveRead === resolve) reader.finishRead({ type: 'cancelled' });
        });
      }),
    isReading: () => resolveRead !== null,
    finishRead(result: NfcReadResult) {
      resolveRead?.(result);
      resolveRead = null;
    },
  };
  return reader;
}
