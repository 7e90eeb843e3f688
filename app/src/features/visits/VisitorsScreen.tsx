import type { ActiveVisit } from '@patrol/domain/schemas/events';
import type { Shift } from '@patrol/domain/schemas/shifts';
import { router } from 'expo-router';
import { useState } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { UnavailableScreen } from '../../navigation/UnavailableScreen.tsx';
import { Button } from '../../ui/Button.tsx';
import { ExpandableRows } from '../../ui/ExpandableRows.tsx';
import { SearchInput } from '../../ui/inputs/SearchInput.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { ScreenBody } from '../../ui/Screen.tsx';
import { EmptyState } from '../../ui/States.tsx';
import { Text } from '../../ui/Text.tsx';
import { useToast } from '../../ui/ToastProvider.tsx';
import { useConfirmedAction } from '../../ui/use-confirmed-action.ts';
import { useIsModuleEnabled } from '../auth/use-session.ts';
import { EVENT_TYPE_ICONS } from '../events/appearances.ts';
import { useLocationWatch } from '../location/use-location-watch.ts';
import { useGuardClient } from '../outbox/use-guard-client.ts';
import { ActiveShiftGate } from '../patrol/ActiveShiftGate.tsx';
import { useActiveVisits } from './use-active-visits.ts';

const MIN_SEARCHABLE_VISIT_COUNT = 6;
const INITIAL_VISIT_COUNT = 50;

function VisitRow({ visit, shift }: { visit: ActiveVisit; shift: Shift }) {
  const t = useTranslate();
  const { formatDay, formatTime } = useFormatter();
  const showToast = useToast();
  const { clock } = useAdapters();
  const client = useGuardClient();
  const name = visit.visitorName ?? t('events.visit.unnamed');
  const arrival = {
    day: formatDay(visit.createdAt, shift.timezone),
    time: formatTime(visit.createdAt, shift.timezone),
  };

  const confirmation = {
    title: t('events.visit.checkOutTitle', { name }),
    message: t('events.visit.checkOutMessage'),
    confirmLabel: t('events.visit.confirmCheckOut'),
  };
  const [checkOutVisit] = useConfirmedAction(confirmation, async () => {
    await client.enqueueFieldAction('checkOutVisit', {
      shiftId: shift.id,
      eventId: visit.id,
      occurredAt: clock.getNow(),
    });
    showToast(t('events.visit.checkedOut'));
  });

  return (
    <ListRow
      title={name}
      subtitle={t('events.visit.since', arrival)}
      trailing={<Button label={t('events.visit.checkOut')} onPress={checkOutVisit} />}
    >
      {visit.text !== '' && (
        <Text variant="caption" numberOfLines={2}>
          {visit.text}
        </Text>
      )}
    </ListRow>
  );
}

function ActiveVisitList({ shift }: { shift: Shift }) {
  const t = useTranslate();
  const visits = useActiveVisits(shift.siteId);
  const [search, setSearch] = useState('');
  useLocationWatch();
  const matchingVisits = visits.filter(({ visitorName, text }) =>
    [visitorName, text].join(' ').toLowerCase().includes(search.trim().toLowerCase()),
  );

  const checkInButton = (
    <Button
      isLarge
      variant="primary"
      icon="account-plus-outline"
      label={t('events.visit.checkInTitle')}
      onPress={() => router.navigate('/guard/check-in')}
    />
  );
  return (
    <ScreenBody footer={checkInButton}>
      {(visits.length >= MIN_SEARCHABLE_VISIT_COUNT || search !== '') && (
        <SearchInput value={search} onChange={setSearch} isInline={false} />
      )}
      <Panel title={t('events.visit.onSiteNow')} action={<Text variant="readout">{visits.length}</Text>} isFlush>
        <ExpandableRows
          items={matchingVisits}
          initialCount={INITIAL_VISIT_COUNT}
          renderItem={(visit) => <VisitRow visit={visit} shift={shift} />}
        />
        {visits.length === 0 && (
          <EmptyState
            icon={EVENT_TYPE_ICONS.visit}
            title={t('events.visit.empty')}
            hint={t('events.visit.emptyHint')}
          />
        )}
        {visits.length > 0 && matchingVisits.length === 0 && (
          <EmptyState icon="magnify" title={t('common.noMatches')} />
        )}
      </Panel>
    </ScreenBody>
  );
}

export function VisitorsScreen() {
  const t = useTranslate();
  if (!useIsModuleEnabled('visitors')) return <UnavailableScreen reason="noAccess" />;
  return (
    <ActiveShiftGate title={t('events.visit.title')}>{(shift) => <ActiveVisitList shift={shift} />}</ActiveShiftGate>
  );
}
