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
  /**
   * Waits for one tag. `uid` has the same byte order on both platforms. Successive reads share one `signal`,
   * and aborting it cancels the read and releases the reader.
   */
  readTag(options: { prompt: string; signal: AbortSignal }): Promise<NfcReadResult>;
  openNfcSettings(): void;
}
