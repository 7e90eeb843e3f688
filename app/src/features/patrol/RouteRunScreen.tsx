import type { Shift } from '@patrol/domain/schemas/shifts';
import { useState } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button, type ButtonProps } from '../../ui/Button.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { ScreenBody } from '../../ui/Screen.tsx';
import { EmptyState } from '../../ui/States.tsx';
import { ReportShortcutRow } from '../events/ReportActions.tsx';
import { LocationPrompt } from '../location/LocationPrompt.tsx';
import { useLocationWatch } from '../location/use-location-watch.ts';
import { SyncBadge } from '../outbox/SyncBadge.tsx';
import { NfcDisabledBanner } from '../scanning/NfcDisabledBanner.tsx';
import { QrScanView } from '../scanning/QrScanView.tsx';
import { useNfcScanner } from '../scanning/use-nfc-scanner.ts';
import { useTorch } from '../scanning/use-torch.ts';
import { ActiveShiftGate } from './ActiveShiftGate.tsx';
import { CheckpointList } from './CheckpointList.tsx';
import { getNextCheckpoint } from './local-shifts.ts';
import { ManualPassForm } from './ManualPassForm.tsx';
import { RoundStatus } from './RoundStatus.tsx';
import { ScanOutcomeCard } from './ScanOutcomeCard.tsx';
import { useCurrentRound, useShiftSite } from './use-local-shifts.ts';
import { useScanRecorder } from './use-scan-recorder.ts';

type InputMode = 'camera' | 'manual' | null;

interface RouteRunProps {
  shift: Shift;
  inputMode: InputMode;
  setInputMode(inputMode: InputMode): void;
}

function RouteRun({ shift, inputMode, setInputMode }: RouteRunProps) {
  const t = useTranslate();
  const round = useCurrentRound(shift);
  const site = useShiftSite(shift);
  const locationPermission = useLocationWatch();
  const torch = useTorch();
  const { outcome, clearOutcome, submitScan, reportReadFailure } = useScanRecorder(shift);
  const nfc = useNfcScanner((result) => {
    if (result.type === 'failed') reportReadFailure();
    if (result.type === 'tag') submitTag('nfc', result.uid);
  });

  function submitTag(method: 'nfc' | 'qr', tagValue: string) {
    if (inputMode === 'camera') setInputMode(null);
    void submitScan({ method, tagValue });
  }

  function openManualForm() {
    clearOutcome();
    setInputMode('manual');
  }

  if (round === null) {
    return (
      <ScreenBody>
        <EmptyState icon="map-marker-off-outline" title={t('guard.home.noRoute')} />
      </ScreenBody>
    );
  }

  const manualAction = site?.allowManualPass ? { label: t('guard.manual.title'), onPress: openManualForm } : undefined;
  const outcomeCard = outcome && <ScanOutcomeCard shift={shift} outcome={outcome} />;
  if (inputMode === 'camera') {
    return (
      <QrScanView
        torch={torch}
        onScan={(value) => submitTag('qr', value)}
        onClose={() => setInputMode(null)}
        fallbackAction={manualAction}
      />
    );
  }
  if (inputMode === 'manual') {
    return (
      <ManualPassForm
        round={round}
        outcomeCard={outcomeCard}
        onSubmit={submitScan}
        onClose={() => setInputMode(null)}
      />
    );
  }

  const hasNfcTags = round.checkpoints.some(({ nfcUid }) => nfcUid !== null);
  const isNfcReady = hasNfcTags && nfc.availability === 'ready';
  const needsNfcButton = isNfcReady && !nfc.isContinuous;
  const isAwaitingNfcTag = isNfcReady && nfc.isContinuous && Boolean(getNextCheckpoint(round)?.nfcUid);
  const qrAction: ButtonProps = {
    icon: 'qrcode-scan',
    label: t('guard.scan.qr'),
    onPress: () => setInputMode('camera'),
  };
  const nfcAction: ButtonProps = { icon: 'nfc-tap', label: t('guard.scan.nfc'), onPress: nfc.requestRead };
  const footer = (
    <>
      {outcomeCard}
      {needsNfcButton && <Button {...qrAction} />}
      <ReportShortcutRow>
        <Button variant="primary" isLarge {...(needsNfcButton ? nfcAction : qrAction)} />
      </ReportShortcutRow>
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <SyncBadge />
      <Panel>
        <RoundStatus shift={shift} round={round} />
        {isAwaitingNfcTag && <Banner tone="info" icon="nfc-tap" message={t('guard.scan.holdToTag')} />}
      </Panel>
      <LocationPrompt permission={locationPermission} />
      {hasNfcTags && nfc.availability === 'disabled' && <NfcDisabledBanner />}
      <CheckpointList round={round} action={manualAction && <Button variant="text" {...manualAction} />} />
    </ScreenBody>
  );
}

export function RouteRunScreen() {
  const t = useTranslate();
  const [inputMode, setInputMode] = useState<InputMode>(null);
  return (
    <ActiveShiftGate title={t('guard.scan.title')} hasOpenForm={inputMode === 'manual'}>
      {(shift) => <RouteRun shift={shift} inputMode={inputMode} setInputMode={setInputMode} />}
    </ActiveShiftGate>
  );
}
