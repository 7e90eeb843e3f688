import { describePeriod, describeSites } from '@patrol/domain/report-views/describe';
import { type ReportShare, ReportShareSchema } from '@patrol/domain/schemas/report-shares';
import { router } from 'expo-router';
import { useLocaliser } from '../../i18n/use-localiser.ts';
import { usePagedQuery } from '../../queries/use-queries.ts';
import { SiteFilter } from '../../ui/inputs/Filters.tsx';
import { ListToolbar } from '../../ui/ListToolbar.tsx';
import { type ListColumn, RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { useUrlFilters } from '../../ui/use-url-filters.ts';
import { useProfile } from '../auth/use-session.ts';

export function SharedReportsScreen() {
  const localiser = useLocaliser();
  const { t, formatDateTime } = localiser;
  const isClient = useProfile().user.role === 'client';
  const { filters, isFiltered } = useUrlFilters('search', 'siteId');
  const clientColumn: ListColumn<ReportShare> = { label: t('common.client'), render: (share) => share.clientName };
  const toolbar = (
    <ListToolbar filterNames={['siteId']}>
      <SiteFilter />
    </ListToolbar>
  );
  return (
    <Screen title={t('navigation.sharedReports')} isScrollable={false}>
      <RecordList
        query={usePagedQuery('/report-shares', ReportShareSchema, filters)}
        columns={[
          { label: t('reports.report'), minWidth: 140, render: (share) => t(`reports.type.${share.type}`) },
          ...(isClient ? [] : [clientColumn]),
          { label: t('reports.sites'), render: (share) => describeSites(localiser, share.siteNames) },
          { label: t('reports.period'), render: (share) => describePeriod(localiser, share) },
          { label: t('shares.issued'), render: (share) => formatDateTime(share.createdAt) },
        ]}
        renderCard={(share) => (
          <>
            <Text variant="strong">{t(`reports.type.${share.type}`)}</Text>
            <Text>{describePeriod(localiser, share)}</Text>
            <Text variant="caption">
              {[!isClient && share.clientName, describeSites(localiser, share.siteNames)].filter(Boolean).join(' · ')}
            </Text>
            <Text variant="caption">{`${t('shares.issued')} ${formatDateTime(share.createdAt)}`}</Text>
          </>
        )}
        toolbar={!isClient && toolbar}
        empty={{
          icon: 'file-check-outline',
          title: t('shares.noShares'),
          hint: t(isClient ? 'shares.noSharesClientHint' : 'shares.noSharesStaffHint'),
          action: isClient ? undefined : { label: t('shares.openReports'), onPress: () => router.push('/reports') },
        }}
        isFiltered={isFiltered}
        onPressItem={({ id }) => router.push(`/shared-reports/${id}`)}
      />
    </Screen>
  );
}
