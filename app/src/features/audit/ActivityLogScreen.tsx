import { describeAuditChanges, describeAuditEntry } from '@patrol/domain/locales/describe-audit';
import { NO_VALUE } from '@patrol/domain/locales/format';
import { addCalendarDays, fromLocalDateTime } from '@patrol/domain/rules/site-time';
import type { Instant } from '@patrol/domain/rules/time';
import { type AuditEntry, AuditEntrySchema } from '@patrol/domain/schemas/audit';
import { DateSchema } from '@patrol/domain/schemas/primitives';
import { useState } from 'react';
import * as v from 'valibot';
import { getDeviceTimeZone } from '../../i18n/time-zone.ts';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { usePagedQuery } from '../../queries/use-queries.ts';
import { Column } from '../../ui/Layout.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { AuditEntryDialog } from './AuditEntryDialog.tsx';
import { AuditToolbar } from './AuditToolbar.tsx';
import { useAuditFilters } from './use-audit-filters.ts';

/** The log spans all sites, so its days and times are those of the device's time zone. */
function getDayStart(date: string | undefined, offsetDays: number): Instant | undefined {
  if (!v.is(DateSchema, date)) return undefined;
  return fromLocalDateTime({ date: addCalendarDays(date, offsetDays), time: '00:00' }, getDeviceTimeZone());
}

function EntrySummary({ entry }: { entry: AuditEntry }) {
  const t = useTranslate();
  const formatter = useFormatter();
  return (
    <Column gap="none">
      <Text>{describeAuditEntry(t, formatter, entry)}</Text>
      {describeAuditChanges(t, formatter, entry).map(({ label, from, to }) => (
        <Text key={label} variant="caption" numberOfLines={2}>
          {from === NO_VALUE ? `${label}: ${to}` : `${label}: ${from} → ${to}`}
        </Text>
      ))}
    </Column>
  );
}

export function ActivityLogScreen() {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const { filters, isFiltered } = useAuditFilters();
  const [selectedEntry, setSelectedEntry] = useState<AuditEntry | null>(null);
  const { from, to, ...recordFilters } = filters;
  const parameters = { ...recordFilters, since: getDayStart(from, 0), before: getDayStart(to, 1), excludePasses: true };
  const entries = usePagedQuery('/audit-entries', AuditEntrySchema, parameters);
  return (
    <Screen title={t('navigation.activityLog')} isScrollable={false}>
      <RecordList<AuditEntry>
        query={entries}
        columns={[
          {
            label: t('audit.when'),
            minWidth: 190,
            render: ({ at }) => (
              <Text variant="readout" color="muted">
                {formatDateTime(at)}
              </Text>
            ),
          },
          { label: t('audit.what'), flex: 4, render: (entry) => <EntrySummary entry={entry} /> },
        ]}
        renderCard={(entry) => (
          <>
            <Text variant="captionStrong" color="muted">
              {formatDateTime(entry.at)}
            </Text>
            <EntrySummary entry={entry} />
          </>
        )}
        toolbar={<AuditToolbar exportQuery={parameters} />}
        empty={{ icon: 'history', title: t('audit.empty'), hint: t('audit.emptyHint') }}
        isFiltered={isFiltered}
        onPressItem={setSelectedEntry}
      />
      {selectedEntry && <AuditEntryDialog entry={selectedEntry} onClose={() => setSelectedEntry(null)} />}
    </Screen>
  );
}
