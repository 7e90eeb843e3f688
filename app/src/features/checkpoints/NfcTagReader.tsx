import type { TranslationKey } from '@patrol/domain/locales/translate';
import { isRandomNfcUid } from '@patrol/domain/rules/record-errors';
import { normaliseNfcUid } from '@patrol/domain/rules/scan';
import { useState } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import type { HapticPattern } from '../../adapters/haptics.ts';
import type { NfcReadResult } from '../../adapters/nfc-reader.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import type { Tone } from '../../ui/theme.ts';
import { NfcDisabledBanner } from '../scanning/NfcDisabledBanner.tsx';
import { useNfcScanner } from '../scanning/use-nfc-scanner.ts';

const OUTCOMES = {
  accepted: { messageKey: 'records.checkpoint.tagRead', tone: 'success', pattern: 'success' },
  mifareClassic: { messageKey: 'records.checkpoint.mifareClassic', tone: 'warning', pattern: 'warning' },
  randomUid: { messageKey: 'errors.random_nfc_uid', tone: 'danger', pattern: 'error' },
  failed: { messageKey: 'records.checkpoint.tagNotRead', tone: 'danger', pattern: 'error' },
} satisfies Record<string, { messageKey: TranslationKey; tone: Tone; pattern: HapticPattern }>;

type Outcome = keyof typeof OUTCOMES;

/** Reads the UID of a tag that is being registered. It renders nothing on a device without NFC. */
export function NfcTagReader({ onRead }: { onRead(nfcUid: string): void }) {
  const t = useTranslate();
  const { haptics } = useAdapters();
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  function showOutcome(newOutcome: Outcome): void {
    setOutcome(newOutcome);
    haptics.playPattern(OUTCOMES[newOutcome].pattern);
  }

  function handleResult(result: NfcReadResult): void {
    if (result.type === 'failed') return showOutcome('failed');
    if (result.type !== 'tag') return;
    const nfcUid = normaliseNfcUid(result.uid);
    if (isRandomNfcUid(nfcUid)) return showOutcome('randomUid');
    showOutcome(result.isMifareClassic ? 'mifareClassic' : 'accepted');
    onRead(nfcUid);
  }

  const { availability, isContinuous, requestRead } = useNfcScanner(handleResult);
  if (availability === 'unsupported') return null;
  if (availability === 'disabled') return <NfcDisabledBanner />;
  return (
    <>
      {outcome && <Banner tone={OUTCOMES[outcome].tone} message={t(OUTCOMES[outcome].messageKey)} />}
      {isContinuous && !outcome && <Banner tone="info" icon="nfc-tap" message={t('records.checkpoint.holdToTag')} />}
      {!isContinuous && <Button icon="nfc-tap" label={t('guard.scan.nfc')} onPress={requestRead} />}
    </>
  );
}
