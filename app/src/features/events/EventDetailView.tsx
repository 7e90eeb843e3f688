import { formatCoordinates } from '@patrol/domain/locales/format';
import { hasCoordinates } from '@patrol/domain/rules/distance';
import type { EventDetail } from '@patrol/domain/schemas/events';
import { useState } from 'react';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { DownloadButton } from '../../ui/DownloadButton.tsx';
import { useOpenPage } from '../../ui/forms/use-open-page.ts';
import { Column, Row } from '../../ui/Layout.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { ScreenBody } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { MarkerMap } from '../map/MarkerMap.tsx';
import { StoredPhotos } from '../photos/StoredPhotos.tsx';
import { AcknowledgeEventButton } from './AcknowledgeEventButton.tsx';
import { EVENT_TYPE_ICONS } from './appearances.ts';
import { CloseEventDialog } from './CloseEventDialog.tsx';
import { describeEvent } from './describe-event.ts';
import { EventStatusChip, SeverityChip } from './EventChips.tsx';
import { EventTimeline } from './EventTimeline.tsx';

const MAP_HEIGHT = 220;

function ReportPanel({ event }: { event: EventDetail }) {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const openPage = useOpenPage();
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
      </Column>
      <ButtonRow>
        {event.shiftId !== null && (
          <Button
            icon="shield-account-outline"
            label={t('events.detail.openShift')}
            onPress={() => openPage(`/shifts/${event.shiftId}`)}
          />
        )}
        <DownloadButton
          label={t('reports.downloadPdf')}
          path={`/reports/events/${event.id}`}
          fileName={t('events.detail.fileName', { site: event.siteName, number: event.number })}
          format="pdf"
        />
      </ButtonRow>
    </Panel>
  );
}

function LocationPanel({ event }: { event: EventDetail }) {
  const t = useTranslate();
  if (!hasCoordinates(event)) return null;
  const { id, lat, lng, accuracyM } = event;
  const marker = { id, lat, lng, label: describeEvent(t, event), icon: EVENT_TYPE_ICONS[event.type] };
  return (
    <Panel title={t('events.detail.location')}>
      <MarkerMap height={MAP_HEIGHT} markers={[{ ...marker, tone: event.isUrgent ? 'danger' : 'info' }]} />
      <Row wrap justify="space-between">
        <Text variant="readout" selectable>
          {formatCoordinates(event)}
        </Text>
        {accuracyM !== null && (
          <Text variant="caption">{t('events.detail.accuracy', { accuracy: Math.ceil(accuracyM) })}</Text>
        )}
      </Row>
    </Panel>
  );
}

export function EventDetailView({ event }: { event: EventDetail }) {
  const t = useTranslate();
  const [isCloseDialogOpen, setIsCloseDialogOpen] = useState(false);
  const actions = (
    <ButtonRow justify="flex-end">
      <Button
        variant={event.status === 'open' ? 'secondary' : 'primary'}
        label={t('events.handling.close')}
        onPress={() => setIsCloseDialogOpen(true)}
      />
      {event.status === 'open' && <AcknowledgeEventButton eventId={event.id} variant="primary" />}
    </ButtonRow>
  );
  return (
    <ScreenBody footer={event.status !== 'closed' && actions}>
      <Column gap="sm">
        <Text variant="title" role="heading" aria-level={2}>
          {describeEvent(t, event)}
        </Text>
        <Row wrap>
          <Text variant="readout" color="muted">
            {t('events.number', { number: event.number })}
          </Text>
          <SeverityChip event={event} />
          <EventStatusChip event={event} />
        </Row>
      </Column>
      <ReportPanel event={event} />
      {event.flags.map((flag) => (
        <Banner key={flag} tone={flag === 'photo_pending' ? 'info' : 'warning'} message={t(`events.flag.${flag}`)} />
      ))}
      <LocationPanel event={event} />
      <EventTimeline event={event} />
      {isCloseDialogOpen && <CloseEventDialog eventId={event.id} onClose={() => setIsCloseDialogOpen(false)} />}
    </ScreenBody>
  );
}
