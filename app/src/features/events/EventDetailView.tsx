import type { EventDetail } from '@patrol/domain/schemas/events';
import { useState } from 'react';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { DetailHeading } from '../../ui/DetailHeading.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { DownloadButton } from '../../ui/DownloadButton.tsx';
import { Column } from '../../ui/Layout.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { ScreenBody } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsAtLeast } from '../../ui/theme.ts';
import { CallGuardButton } from '../handling/CallGuardButton.tsx';
import { OpenShiftButton } from '../handling/OpenShiftButton.tsx';
import { StoredPhotos } from '../photos/StoredPhotos.tsx';
import { AcknowledgeEventButton } from './AcknowledgeEventButton.tsx';
import { CloseEventDialog } from './CloseEventDialog.tsx';
import { describeEvent } from './describe-event.ts';
import { EventStatusChip, SeverityChip } from './EventChips.tsx';
import { EventLocationPanel } from './EventLocationPanel.tsx';
import { EventTimeline } from './EventTimeline.tsx';

function ReportPanel({ event }: { event: EventDetail }) {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  return (
    <Panel>
      {event.text !== '' && <Text selectable>{event.text}</Text>}
      <StoredPhotos mediaKeys={event.photoKeys} />
      <Column gap="xs">
        <DetailRow label={t('common.site')}>{event.siteName}</DetailRow>
        <DetailRow label={t('events.time')}>{formatDateTime(event.createdAt, event.timezone)}</DetailRow>
        <DetailRow label={t(event.shiftId === null ? 'events.detail.recorder' : 'events.detail.reporter')}>
          {event.reporterName}
        </DetailRow>
        {event.shiftId !== null && <DetailRow label={t('handling.phone')}>{event.reporterPhone}</DetailRow>}
      </Column>
      {event.shiftId !== null && (
        <ButtonRow>
          <CallGuardButton phone={event.reporterPhone} />
          <OpenShiftButton shiftId={event.shiftId} />
        </ButtonRow>
      )}
    </Panel>
  );
}

export function EventDetailView({ event }: { event: EventDetail }) {
  const t = useTranslate();
  const [isCloseDialogOpen, setIsCloseDialogOpen] = useState(false);
  const isDesktop = useIsAtLeast('desktop');
  const downloadButton = (
    <DownloadButton
      label={t('reports.downloadPdf')}
      isLabelHidden={!isDesktop}
      path={`/reports/events/${event.id}`}
      fileName={t('events.detail.fileName', { site: event.siteName, number: event.number })}
      format="pdf"
    />
  );
  const actions = (
    <ButtonRow justify="flex-end">
      <Button
        variant={event.status === 'open' ? 'secondary' : 'primary'}
        label={t('events.handling.close')}
        onPress={() => setIsCloseDialogOpen(true)}
      />
      {event.status === 'open' && <AcknowledgeEventButton eventId={event.id} isPrimary />}
    </ButtonRow>
  );
  return (
    <ScreenBody footer={event.status !== 'closed' && actions}>
      <DetailHeading title={describeEvent(t, event)} action={downloadButton}>
        <Text variant="readout" color="muted">
          {t('events.number', { number: event.number })}
        </Text>
        <EventStatusChip event={event} />
        <SeverityChip event={event} />
      </DetailHeading>
      <ReportPanel event={event} />
      {event.flags.map((flag) => (
        <Banner key={flag} tone={flag === 'photo_pending' ? 'info' : 'warning'} message={t(`events.flag.${flag}`)} />
      ))}
      <EventTimeline event={event} />
      <EventLocationPanel event={event} />
      {isCloseDialogOpen && <CloseEventDialog eventId={event.id} onClose={() => setIsCloseDialogOpen(false)} />}
    </ScreenBody>
  );
}
