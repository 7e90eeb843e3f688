import { useEffect, useEffectEvent, useState } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import type { NfcAvailability, NfcReadResult } from '../../adapters/nfc-reader.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useIsForeground } from '../../ui/use-is-foreground.ts';
import { useIsScreenVisible } from '../../ui/use-is-screen-visible.ts';

/** Gives the guard time to take the phone off the tag, and keeps a failing reader from looping. */
const PAUSE_BETWEEN_READS_MS = 500;

/** Read again when the user returns from the system settings. */
function useNfcAvailability(): NfcAvailability {
  const { nfcReader } = useAdapters();
  const isForeground = useIsForeground();
  const [availability, setAvailability] = useState<NfcAvailability>('unsupported');
  useEffect(() => {
    if (isForeground) nfcReader?.getAvailability().then(setAvailability, () => setAvailability('unsupported'));
  }, [nfcReader, isForeground]);
  return availability;
}

/** On Android it listens for as long as the screen is visible. On iOS, `requestRead` starts one read. */
export function useNfcScanner(onResult: (result: NfcReadResult) => void) {
  const t = useTranslate();
  const prompt = t('guard.scan.holdToTag');
  const { nfcReader, clock } = useAdapters();
  const availability = useNfcAvailability();
  const isVisible = useIsScreenVisible();
  const [isReadRequested, setIsReadRequested] = useState(false);
  const isContinuous = nfcReader?.canListenContinuously === true;
  const isReading = availability === 'ready' && isVisible && (isContinuous || isReadRequested);

  const handleResult = useEffectEvent((result: NfcReadResult) => {
    setIsReadRequested(false);
    onResult(result);
  });

  useEffect(() => {
    if (!isReading || nfcReader === null) return;
    const abortController = new AbortController();
    const { signal } = abortController;
    const readNextTag = async () => {
      if (signal.aborted) return;
      const result = await nfcReader.readTag({ prompt, signal });
      if (result.type === 'tag' || !signal.aborted) handleResult(result);
      // Android reports a tag only when it comes into range, so one that arrives during a pause is not read.
      const pauseMs = result.type === 'timeout' ? 0 : PAUSE_BETWEEN_READS_MS;
      if (isContinuous && !signal.aborted) clock.startTimer(() => void readNextTag(), pauseMs);
    };
    void readNextTag();
    return () => abortController.abort();
  }, [clock, isContinuous, isReading, nfcReader, prompt]);

  return { availability, isContinuous, requestRead: () => setIsReadRequested(true) };
}
