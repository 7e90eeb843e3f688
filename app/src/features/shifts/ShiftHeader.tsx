import { describeAge, describeDuration } from '@patrol/domain/locales/describe';
import { toLocalDateTime } from '@patrol/domain/rules/site-time';
import { getMinutesBetween } from '@patrol/domain/rules/time';
import type { ShiftDetail, ShiftFlag } from '@patrol/domain/schemas/shifts';
import { router } from 'expo-router';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { DownloadButton } from '../../ui/DownloadButton.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { useNow } from '../../ui/use-now.ts';
import { usePhoneCall } from '../../ui/use-phone-call.ts';
import { useIsModuleEnabled } from '../auth/use-session.ts';
import { ShiftStatusChip } from '../patrol/StateChips.tsx';
import { ShiftActions } from '../roster/ShiftActions.tsx';
import { formatShiftDateAndTimes } from './shift-labels.ts';

function ShiftFields({ shift }: { shift: ShiftDetail }) {
  const t = useTranslate();
  const now = useNow();
  const formatter = useFormatter();
  const { formatTime, formatTimeRange } = formatter;
  const { actualStart, actualEnd, lastContactAt, timezone } = shift;
  return (
    <Column gap="xs">
      <DetailRow label={t('common.guard')}>{shift.guardName ?? t('dashboard.shifts.unassigned')}</DetailRow>
      <DetailRow label={t('common.route')}>{shift.routeName ?? t('dashboard.noRoute')}</DetailRow>
      <DetailRow label={t('dashboard.shifts.planned')}>{formatShiftDateAndTimes(formatter, shift)}</DetailRow>
      {actualStart !== null && (
        <DetailRow label={t('dashboard.shifts.actual')}>
          {actualEnd === null
            ? t('dashboard.shifts.since', { time: formatTime(actualStart, timezone) })
            : `${formatTimeRange(actualStart, actualEnd, timezone)} · ${describeDuration(t, getMinutesBetween(actualStart, actualEnd))}`}
        </DetailRow>
      )}
      {shift.status === 'active' && lastContactAt !== null && (
        <DetailRow label={t('dashboard.shifts.lastSeen')}>
          {describeAge(t, getMinutesBetween(lastContactAt, now))}
        </DetailRow>
      )}
      {shift.cancelledAt !== null && (
        <DetailRow label={t('dashboard.shifts.cancelReason')}>{shift.cancelReason}</DetailRow>
      )}
    </Column>
  );
}

function ShiftButtons({ shift }: { shift: ShiftDetail }) {
  const t = useTranslate();
  const canMessage = useIsModuleEnabled('messages') && shift.guardId !== null && shift.cancelledAt === null;
  const callPhone = usePhoneCall();
  const { guardPhone } = shift;
  return (
    <ButtonRow>
      {guardPhone !== null && (
        <Button icon="phone" label={t('dashboard.shifts.call')} onPress={() => callPhone(guardPhone)} />
      )}
      {canMessage && (
        <Button
          icon="message-outline"
          label={t('dashboard.shifts.message')}
          onPress={() => router.push(`/messages/${shift.id}`)}
        />
      )}
      <DownloadButton
        label={t('reports.downloadPdf')}
        path={`/reports/shifts/${shift.id}`}
        format="pdf"
        fileName={`${t('common.shift')} ${shift.siteName} ${toLocalDateTime(shift.plannedStart, shift.timezone).date}`}
      />
    </ButtonRow>
  );
}

export function ShiftHeader({ shift }: { shift: ShiftDetail }) {
  const t = useTranslate();
  const flagReasons: Partial<Record<ShiftFlag, string | null>> = {
    late_start: shift.lateStartReason,
    corrected: shift.correctionReason,
  };
  return (
    <>
      <Column gap="sm">
        <Text variant="title" role="heading" aria-level={2}>
          {shift.siteName}
        </Text>
        <Row>
          <ShiftStatusChip shift={shift} />
        </Row>
      </Column>
      <Panel>
        <ShiftFields shift={shift} />
        {shift.flags.map((flag) => (
          <Banner
            key={flag}
            tone="warning"
            icon="flag"
            message={[t(`patrol.shiftFlag.${flag}`), flagReasons[flag]].filter(Boolean).join(': ')}
          />
        ))}
        <ShiftButtons shift={shift} />
        <ShiftActions shift={shift} />
      </Panel>
    </>
  );
}
