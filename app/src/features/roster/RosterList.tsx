import { createPageSchema } from '@patrol/domain/schemas/lists';
import { SiteSchema } from '@patrol/domain/schemas/sites';
import { FlatList, type FlatListProps } from 'react-native';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApiQuery } from '../../queries/use-queries.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState, type EmptyStateProps, QueryView } from '../../ui/States.tsx';
import { NoSitesState } from './NoSitesState.tsx';
import type { RosterRow } from './roster-rows.ts';
import type { Roster } from './use-roster.ts';
import { useRosterFilters } from './use-roster-filters.ts';

interface RosterListProps extends Omit<FlatListProps<RosterRow>, 'data'> {
  roster: Roster;
  empty: EmptyStateProps;
}

const SitePageSchema = createPageSchema(SiteSchema);

function EmptyRoster({ empty }: Pick<RosterListProps, 'empty'>) {
  const t = useTranslate();
  const { isFiltered, unassigned, guardId } = useRosterFilters();
  const siteQuery = useApiQuery('/sites', SitePageSchema, { limit: 1 });
  if (unassigned && guardId === undefined) {
    return (
      <EmptyState icon="account-check-outline" title={t('roster.noUnassigned')} hint={t('roster.noMatchesHint')} />
    );
  }
  if (isFiltered) return <EmptyState icon="magnify" title={t('roster.noMatches')} hint={t('roster.noMatchesHint')} />;
  return (
    <QueryView query={siteQuery}>
      {({ items }) => (items.length === 0 ? <NoSitesState /> : <EmptyState {...empty} />)}
    </QueryView>
  );
}

export function RosterList({ roster, empty, ...listProps }: RosterListProps) {
  const t = useTranslate();
  return (
    <FlatList
      data={roster.data}
      keyExtractor={({ id }) => String(id)}
      keyboardShouldPersistTaps="handled"
      onEndReached={roster.loadMore}
      ListEmptyComponent={<QueryView query={roster}>{() => <EmptyRoster empty={empty} />}</QueryView>}
      ListFooterComponent={
        roster.hasMore ? <Button variant="text" label={t('common.loadMore')} onPress={roster.loadMore} /> : undefined
      }
      {...listProps}
    />
  );
}
