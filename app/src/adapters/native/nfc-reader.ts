import { Platform } from 'react-native';
import NfcManager, { NfcAdapter, NfcError, NfcTech, type TagEvent } from 'react-native-nfc-manager';
import { createSerialQueue } from '../../store/serial-queue.ts';
import type { Clock } from '../clock.ts';
import type { NfcAvailability, NfcReader, NfcReadResult } from '../nfc-reader.ts';

const READ_TIMEOUT_MS = 60_000;

const READER_MODE_FLAGS =
  NfcAdapter.FLAG_READER_NFC_A |
  NfcAdapter.FLAG_READER_NFC_B |
  NfcAdapter.FLAG_READER_NFC_V |
  NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK |
  NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS;

function toReadResult(tag: TagEvent | null): NfcReadResult {
  // Android resolves null when the tag leaves the field too early, and iOS can return an empty object.
  if (!tag?.id) return { type: 'failed' };
  const technologies = tag.techTypes ?? [];
  // Android reports an ISO 15693 UID with the least significant byte first, and iOS with the most significant.
  const isReversed = technologies.includes('android.nfc.tech.NfcV');
  const uid = isReversed ? (tag.id.match(/../g) ?? []).reverse().join('') : tag.id;
  return { type: 'tag', uid, isMifareClassic: technologies.includes('android.nfc.tech.MifareClassic') };
}

async function getAvailability(): Promise<NfcAvailability> {
  if (!(await NfcManager.isSupported())) return 'unsupported';
  return (await NfcManager.isEnabled()) ? 'ready' : 'disabled';
}

export function createNfcReader(clock: Clock): NfcReader {
  // The library fails a request while the previous one is still being cancelled.
  const enqueueRead = createSerialQueue();
  let isStarted = false;
  let readerModeSignal: AbortSignal | undefined;

  /**
   * Outside reader mode, Android pauses the app to deliver a tag, which React Native reports as `background`.
   * The mode lasts until `signal` aborts, or the system would open a tag that is still in range after a read.
   */
  async function enableReaderMode(signal: AbortSignal): Promise<void> {
    if (signal.aborted || signal === readerModeSignal) return;
    signal.addEventListener('abort', () => void enqueueRead(() => NfcManager.unregisterTagEvent()));
    await NfcManager.registerTagEvent({ isReaderModeEnabled: true, readerModeFlags: READER_MODE_FLAGS });
    readerModeSignal = signal;
  }

  async function readOneTag(prompt: string, signal: AbortSignal): Promise<NfcReadResult> {
    let hasTimedOut = false;
    let cancellation: Promise<void> | undefined;
    const cancelRequest = () => (cancellation ??= NfcManager.cancelTechnologyRequest());
    // Android has no timeout of its own, even with NFC switched off.
    const cancelTimer = clock.startTimer(() => {
      hasTimedOut = true;
      void cancelRequest();
    }, READ_TIMEOUT_MS);
    signal.addEventListener('abort', cancelRequest);
    try {
      if (!isStarted) await NfcManager.start();
      isStarted = true;
      if (Platform.OS === 'android') await enableReaderMode(signal);
      if (signal.aborted) return { type: 'cancelled' };
      await NfcManager.requestTechnology([NfcTech.NfcA, NfcTech.NfcV, NfcTech.IsoDep], { alertMessage: prompt });
      return toReadResult(await NfcManager.getTag({ readNdef: false }));
    } catch (error) {
      if (hasTimedOut || error instanceof NfcError.Timeout) return { type: 'timeout' };
      return { type: error instanceof NfcError.UserCancel ? 'cancelled' : 'failed' };
    } finally {
      cancelTimer();
      signal.removeEventListener('abort', cancelRequest);
      // The next read waits for the cancellation, and the confirmation of this one does not.
      void enqueueRead(cancelRequest);
    }
  }

  return {
    canListenContinuously: Platform.OS === 'android',
    getAvailability,
    readTag: ({ prompt, signal }) => enqueueRead(() => readOneTag(prompt, signal)),
    openNfcSettings: () => void NfcManager.goToNfcSetting(),
  };
}
