import { describeAge, describeDuration } from '@patrol/domain/locales/describe';
import { describeActualTimes } from '@patrol/domain/report-views/attendance';
import { toLocalDateTime } from '@patrol/domain/rules/site-time';
import { getMinutesBetween } from '@patrol/domain/rules/time';
import type { ShiftDetail, ShiftFlag } from '@patrol/domain/schemas/shifts';
import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useLocaliser } from '../../i18n/use-localiser.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { DetailHeading } from '../../ui/DetailHeading.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { DownloadButton } from '../../ui/DownloadButton.tsx';
import { Column } from '../../ui/Layout.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { useIsAtLeast } from '../../ui/theme.ts';
import { useNow } from '../../ui/use-now.ts';
import { useIsModuleEnabled } from '../auth/use-session.ts';
import { CallGuardButton } from '../handling/CallGuardButton.tsx';
import { ShiftStatusChip } from '../patrol/StateChips.tsx';
import { ShiftActions } from '../roster/ShiftActions.tsx';

function ShiftFields({ shift }: { shift: ShiftDetail }) {
  const localiser = useLocaliser();
  const { t, formatDate, formatTimeRange } = localiser;
  const now = useNow();
  const { plannedStart, plannedEnd, actualStart, actualEnd, lastContactAt, timezone } = shift;
  return (
    <Column gap="xs">
      <DetailRow label={t('common.guard')}>{shift.guardName ?? t('shifts.unassigned')}</DetailRow>
      <DetailRow label={t('handling.phone')}>{shift.guardPhone}</DetailRow>
      <DetailRow label={t('common.route')}>{shift.routeName ?? t('dashboard.noRoute')}</DetailRow>
      <DetailRow label={t('shifts.date')}>{formatDate(plannedStart, timezone)}</DetailRow>
      <DetailRow label={t('shifts.planned')}>{formatTimeRange(plannedStart, plannedEnd, timezone)}</DetailRow>
      <DetailRow label={t('shifts.actual')}>{actualStart && describeActualTimes(localiser, shift)}</DetailRow>
      <DetailRow label={t('shifts.duration')}>
        {actualStart && actualEnd && describeDuration(t, getMinutesBetween(actualStart, actualEnd))}
      </DetailRow>
      {shift.status === 'active' && lastContactAt !== null && (
        <DetailRow label={t('shifts.lastSeen')}>{describeAge(t, getMinutesBetween(lastContactAt, now))}</DetailRow>
      )}
      {shift.cancelledAt !== null && <DetailRow label={t('shifts.cancelReason')}>{shift.cancelReason}</DetailRow>}
    </Column>
  );
}

function ContactButtons({ shift }: { shift: ShiftDetail }) {
  const t = useTranslate();
  const canMessage = useIsModuleEnabled('messages') && shift.guardId !== null && shift.cancelledAt === null;
  if (shift.guardPhone === null && !canMessage) return null;
  return (
    <ButtonRow>
      <CallGuardButton phone={shift.guardPhone} />
      {canMessage && (
        <Button
          icon="message-outline"
          label={t('shifts.message')}
          onPress={() => router.push(`/messages/${shift.id}`)}
        />
      )}
    </ButtonRow>
  );
}

/** The children are shown between the title and the shift's fields. */
export function ShiftHeader({ shift, children }: PropsWithChildren<{ shift: ShiftDetail }>) {
  const t = useTranslate();
  const flagReasons: Partial<Record<ShiftFlag, string | null>> = {
    late_start: shift.lateStartReason,
    corrected: shift.correctionReason,
  };
  const isDesktop = useIsAtLeast('desktop');
  const downloadButton = (
    <DownloadButton
      label={t('reports.downloadPdf')}
      isLabelHidden={!isDesktop}
      path={`/reports/shifts/${shift.id}`}
      fileName={`${t('common.shift')} ${shift.siteName} ${toLocalDateTime(shift.plannedStart, shift.timezone).date}`}
      format="pdf"
    />
  );
  return (
    <>
      <DetailHeading title={shift.siteName} action={downloadButton}>
        <ShiftStatusChip shift={shift} />
      </DetailHeading>
      {children}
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
        <Column gap="sm">
          <ContactButtons shift={shift} />
          <ShiftActions shift={shift} />
        </Column>
      </Panel>
    </>
  );
}
