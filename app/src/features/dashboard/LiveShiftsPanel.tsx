import { describeAge } from '@patrol/domain/locales/describe';
import { getMinutesBetween, type Instant } from '@patrol/domain/rules/time';
import type { Dashboard, LiveShift } from '@patrol/domain/schemas/dashboard';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { ExpandableRows } from '../../ui/ExpandableRows.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { RowFrame } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { EmptyState } from '../../ui/States.tsx';
import { StatusChip } from '../../ui/StatusChip.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING, useIsAtLeast } from '../../ui/theme.ts';
import { useFontScale } from '../../ui/use-has-large-text.ts';
import { ATTENTION_APPEARANCES } from './appearances.ts';

const MIN_INITIAL_ROW_COUNT = 5;
const MAX_INITIAL_ROW_COUNT = 12;
/** With less room for the site's name, the progress wraps onto a line of its own. */
const MIN_TITLE_WIDTH = 120;

function ProgressReadout({ percent }: { percent: number }) {
  const t = useTranslate();
  const { formatPercent } = useFormatter();
  return (
    <Row>
      <View style={useIsAtLeast('tablet') ? styles.wideBar : styles.narrowBar}>
        <ProgressBar percent={percent} label={t('shifts.progress')} tone={percent === 100 ? 'success' : 'info'} />
      </View>
      <Text variant="readout" style={styles.percent}>
        {formatPercent(percent)}
      </Text>
    </Row>
  );
}

function LiveShiftRow({ shift, now }: { shift: LiveShift; now: Instant }) {
  const t = useTranslate();
  const { formatTime } = useFormatter();
  const { round, attentionReason, progressPercent, flaggedCount, lastContactAt } = shift;
  const minTitleWidth = MIN_TITLE_WIDTH * useFontScale();
  const roundText =
    round === null
      ? t('dashboard.noRoute')
      : t(round.scannedCount === round.checkpointCount ? 'dashboard.roundComplete' : 'dashboard.roundProgress', {
          ...round,
          time: formatTime(round.dueAt, shift.timezone),
        });
  return (
    <RowFrame onPress={() => router.push(`/shifts/${shift.id}`)}>
      <Column fill gap="none">
        <Row wrap align="flex-start">
          <Row wrap style={[styles.line, styles.title, { flexBasis: minTitleWidth }]}>
            <Text variant="strong">{shift.siteName}</Text>
            {attentionReason !== null && (
              <StatusChip
                {...ATTENTION_APPEARANCES[attentionReason]}
                label={t(`dashboard.attention.${attentionReason}`)}
              />
            )}
          </Row>
          {progressPercent !== null && <ProgressReadout percent={progressPercent} />}
        </Row>
        <Row wrap justify="space-between" style={styles.line}>
          <Row wrap style={styles.line}>
            <Text variant="captionStrong">{shift.guardName}</Text>
            {lastContactAt !== null && (
              <Text variant="caption">
                {t('dashboard.lastSeen', { age: describeAge(t, getMinutesBetween(lastContactAt, now)) })}
              </Text>
            )}
            {flaggedCount > 0 && (
              <Text variant="captionStrong" color="warning">
                {t('dashboard.flaggedCount', { count: flaggedCount })}
              </Text>
            )}
          </Row>
          <Text variant="caption">{roundText}</Text>
        </Row>
      </Column>
    </RowFrame>
  );
}

export function LiveShiftsPanel({ liveShifts, now }: { liveShifts: Dashboard['liveShifts']; now: Instant }) {
  const t = useTranslate();
  const attentionCount = liveShifts.items.filter(({ attentionReason }) => attentionReason !== null).length;
  return (
    <Panel title={t('dashboard.liveShifts')} isFlush>
      {liveShifts.totalCount === 0 && (
        <EmptyState
          icon="shield-outline"
          title={t('dashboard.noLiveShifts')}
          hint={t('dashboard.noLiveShiftsHint')}
          action={{ label: t('dashboard.openRoster'), variant: 'secondary', onPress: () => router.push('/roster') }}
        />
      )}
      <ExpandableRows
        {...liveShifts}
        initialCount={Math.min(MAX_INITIAL_ROW_COUNT, Math.max(MIN_INITIAL_ROW_COUNT, attentionCount))}
        renderItem={(shift) => <LiveShiftRow shift={shift} now={now} />}
        onOpenAll={() => router.push('/shifts?status=active')}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  line: { maxWidth: '100%', rowGap: 0, columnGap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  wideBar: { width: 100 },
  narrowBar: { width: 40 },
  percent: { minWidth: 38, textAlign: 'right' },
});
