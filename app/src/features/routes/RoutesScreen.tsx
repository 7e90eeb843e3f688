import { RouteListItemSchema, RouteSchema } from '@patrol/domain/schemas/routes';
import { useTranslate } from '../../i18n/use-translate.ts';
import { SiteFilter } from '../../ui/inputs/Filters.tsx';
import { ListDetailScreen } from '../../ui/ListDetailScreen.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Text } from '../../ui/Text.tsx';
import { ROUTES } from '../records/collections.ts';
import { RecordCard } from '../records/RecordCard.tsx';
import { RecordLoader } from '../records/RecordLoader.tsx';
import { ArchivedFilter, RecordToolbar } from '../records/RecordToolbar.tsx';
import { useRecordList } from '../records/use-record-list.ts';
import { describeRouteTiming } from './describe-route.ts';
import { RouteForm } from './RouteForm.tsx';

function RouteList() {
  const t = useTranslate();
  const { listProps, addRecord } = useRecordList(ROUTES, RouteListItemSchema);
  return (
    <RecordList
      {...listProps}
      columns={[
        { label: t('common.name'), flex: 1.5, render: (route) => route.name },
        { label: t('common.site'), flex: 1.5, render: (route) => route.siteName },
        {
          label: t('navigation.checkpoints'),
          render: (route) => <Text variant="readout">{route.checkpointIds.length}</Text>,
        },
        { label: t('records.route.rounds'), flex: 1.5, render: (route) => describeRouteTiming(t, route) },
      ]}
      renderCard={(route) => (
        <RecordCard
          title={route.name}
          details={[
            route.siteName,
            t('records.checkpoint.count', { count: route.checkpointIds.length }),
            describeRouteTiming(t, route),
          ]}
        />
      )}
      toolbar={
        <RecordToolbar collection={ROUTES}>
          <SiteFilter />
          <ArchivedFilter />
        </RecordToolbar>
      }
      empty={{
        icon: 'map-marker-path',
        title: t('records.route.empty'),
        hint: t('records.route.emptyHint'),
        action: { label: t('records.route.addFirst'), onPress: addRecord },
      }}
    />
  );
}

export function RoutesScreen() {
  const t = useTranslate();
  return (
    <ListDetailScreen
      basePath={ROUTES.basePath}
      listTitle={t('navigation.routes')}
      detailTitle={t('common.route')}
      list={<RouteList />}
      renderDetail={(id) => (
        <RecordLoader collection={ROUTES} schema={RouteSchema} id={id}>
          {(route) => <RouteForm route={route} />}
        </RecordLoader>
      )}
    />
  );
}
