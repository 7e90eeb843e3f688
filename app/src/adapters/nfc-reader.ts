export type NfcAvailability = 'ready' | 'disabled' | 'unsupported';

export type NfcReadResult =
  | { type: 'tag'; uid: string; isMifareClassic: boolean }
  | { type: 'cancelled' }
  | { type: 'timeout' }
  | { type: 'failed' };

export interface NfcReader {
  /** True on Android. On iOS every read opens a system sheet, so the user has to start it. */
  canListenContinuously: boolean;
  getAvailability(): Promise<NfcAvailability>;
  /** Waits for one tag. `uid` has the same byte order on both platforms. Aborting `signal` cancels the read. */
  readTag(options: { prompt: string; signal: AbortSignal }): Promise<NfcReadResult>;
  openNfcSettings(): void;
}
