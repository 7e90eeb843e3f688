import { router } from 'expo-router';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { ExpandableRows } from '../../ui/ExpandableRows.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { RowFrame } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { useHasLargeText } from '../../ui/use-has-large-text.ts';
import { useNow } from '../../ui/use-now.ts';
import { buildTimelineEntries, type TimelineEntry, type TimelineRecords } from './timeline-entries.ts';

const INITIAL_ROW_COUNT = 50;
const PREVIEW_LINE_COUNT = 3;

function TimelineRow({ entry: { icon, tone, title, detail, path }, time }: { entry: TimelineEntry; time: string }) {
  const isStacked = useHasLargeText();
  const timeText = <Text variant="readout">{time}</Text>;
  return (
    <RowFrame onPress={path ? () => router.push(path) : undefined}>
      <Row fill align="flex-start">
        {!isStacked && timeText}
        <Icon name={icon} color={tone} />
        <Column fill gap="none">
          {isStacked && timeText}
          <Text variant="strong">{title}</Text>
          {detail ? (
            <Text variant="caption" numberOfLines={path ? PREVIEW_LINE_COUNT : undefined}>
              {detail}
            </Text>
          ) : null}
        </Column>
      </Row>
      {path !== undefined && <Icon name="chevron-right" />}
    </RowFrame>
  );
}

export function ShiftTimeline(props: TimelineRecords) {
  const t = useTranslate();
  const formatter = useFormatter();
  const entries = buildTimelineEntries(t, formatter, props, useNow());
  return (
    <Panel title={t('shifts.timeline.title')} isFlush={entries.length > 0}>
      {entries.length === 0 && <Text color="muted">{t('shifts.timeline.empty')}</Text>}
      <ExpandableRows
        items={entries}
        initialCount={INITIAL_ROW_COUNT}
        renderItem={(entry) => (
          <TimelineRow entry={entry} time={formatter.formatTime(entry.occurredAt, props.shift.timezone)} />
        )}
      />
    </Panel>
  );
}
