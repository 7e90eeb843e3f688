import type { Shift } from '@patrol/domain/schemas/shifts';
import { useState } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button, type ButtonProps } from '../../ui/Button.tsx';
import { Column } from '../../ui/Layout.tsx';
import { RowFrame } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { ScreenBody } from '../../ui/Screen.tsx';
import { EmptyState } from '../../ui/States.tsx';
import { Text } from '../../ui/Text.tsx';
import { useHasLargeText } from '../../ui/use-has-large-text.ts';
import { ReportShortcutRow } from '../events/ReportActions.tsx';
import { useLocationWatch } from '../location/use-location-watch.ts';
import { SyncBadge } from '../outbox/SyncBadge.tsx';
import { NfcDisabledBanner } from '../scanning/NfcDisabledBanner.tsx';
import { ActiveShiftGate } from './ActiveShiftGate.tsx';
import type { CurrentRound } from './local-shifts.ts';
import { LocationWatch } from '../location/LocationWatch.tsx';
import { ManualPassForm } from './ManualPassForm.tsx';
import { QrScanView } from '../scanning/QrScanView.tsx';
import { RoundStatus } from './RoundStatus.tsx';
import { ScanOutcomeCard } from './ScanOutcomeCard.tsx';
import { CheckpointStateChip } from './StateChips.tsx';
import { useCurrentRound, useShiftSite } from './use-local-shifts.ts';
import { useNfcScanner } from '../scanning/use-nfc-scanner.ts';
import { useScanRecorder } from './use-scan-recorder.ts';

function CheckpointList({ round }: { round: CurrentRound }) {
  const t = useTranslate();
  const isStacked = useHasLargeText();
  return (
    <Panel title={t('navigation.checkpoints')} isFlush>
      {round.checkpoints.map(({ id, name, state }, index) => (
        <RowFrame key={id}>
          <Text variant="readout" color="muted">
            {String(index + 1).padStart(2, '0')}
          </Text>
          <Column fill>
            <Text variant="strong">{name}</Text>
            {isStacked && <CheckpointStateChip state={state} />}
          </Column>
          {!isStacked && <CheckpointStateChip state={state} />}
        </RowFrame>
      ))}
    </Panel>
  );
}

function RouteRun({ shift }: { shift: Shift }) {
  const t = useTranslate();
  const round = useCurrentRound(shift);
  const site = useShiftSite(shift);
  const [inputMode, setInputMode] = useState<'camera' | 'manual' | null>(null);
  const [manualReason, setManualReason] = useState('');
  const { outcome, submitScan, reportReadFailure } = useScanRecorder(shift);
  const nfc = useNfcScanner((result) => {
    if (result.type === 'failed') reportReadFailure();
    if (result.type === 'tag') submitTag('nfc', result.uid);
  });
  // Also while the camera replaces the list and its LocationWatch.
  useLocationWatch();

  function submitTag(method: 'nfc' | 'qr', tagValue: string) {
    setInputMode(null);
    void submitScan({ method, tagValue });
  }

  function closeManualForm(unsentReason: string) {
    setManualReason(unsentReason);
    setInputMode(null);
  }

  if (round === null) return <EmptyState icon="map-marker-off-outline" title={t('guard.home.noRoute')} />;
  const manualAction: ButtonProps | undefined = site?.allowManualPass
    ? { icon: 'gesture-tap', label: t('guard.manual.title'), onPress: () => setInputMode('manual') }
    : undefined;
  if (inputMode === 'camera') {
    return (
      <QrScanView
        onScan={(value) => submitTag('qr', value)}
        onClose={() => setInputMode(null)}
        fallbackAction={manualAction}
      />
    );
  }
  if (inputMode === 'manual') {
    return (
      <ManualPassForm round={round} initialReason={manualReason} onSubmit={submitScan} onClose={closeManualForm} />
    );
  }

  const hasNfcTags = round.checkpoints.some(({ nfcUid }) => nfcUid !== null);
  const isNfcReady = hasNfcTags && nfc.availability === 'ready';
  const needsNfcButton = isNfcReady && !nfc.isContinuous;
  const qrAction: ButtonProps = {
    icon: 'qrcode-scan',
    label: t('guard.scan.qr'),
    onPress: () => setInputMode('camera'),
  };
  const nfcAction: ButtonProps = { icon: 'nfc-tap', label: t('guard.scan.nfc'), onPress: nfc.requestRead };
  const footer = (
    <>
      {outcome && <ScanOutcomeCard shift={shift} outcome={outcome} />}
      {!outcome && isNfcReady && nfc.isContinuous && (
        <Banner tone="info" icon="nfc-tap" message={t('guard.scan.holdToTag')} />
      )}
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
      </Panel>
      <LocationWatch />
      {hasNfcTags && nfc.availability === 'disabled' && <NfcDisabledBanner />}
      <CheckpointList round={round} />
      {manualAction && <Button {...manualAction} />}
    </ScreenBody>
  );
}

export function RouteRunScreen() {
  const t = useTranslate();
  return <ActiveShiftGate title={t('guard.scan.title')}>{(shift) => <RouteRun shift={shift} />}</ActiveShiftGate>;
}
