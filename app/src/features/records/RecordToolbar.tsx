import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { CheckboxFilter } from '../../ui/inputs/Filters.tsx';
import { ListExportButton } from '../../ui/ListExportButton.tsx';
import { ListToolbar } from '../../ui/ListToolbar.tsx';
import { NEW_RECORD_ID, useRecordNavigation } from '../../ui/record-navigation.ts';
import { useProfile } from '../auth/use-session.ts';
import type { Collection } from './collections.ts';
import { RECORD_FILTER_NAMES, useRecordFilters } from './use-record-list.ts';

interface RecordToolbarProps {
  collection: Collection;
  /** Buttons before Export. */
  actions?: ReactNode;
}

/** The children are filters. */
export function RecordToolbar({ collection, actions, children }: PropsWithChildren<RecordToolbarProps>) {
  const t = useTranslate();
  const isAdmin = useProfile().user.role === 'admin';
  const { openRecord } = useRecordNavigation(collection.basePath);
  const { filters } = useRecordFilters();
  return (
    <ListToolbar
      filterNames={RECORD_FILTER_NAMES}
      addAction={isAdmin ? { label: t('common.add'), onPress: () => openRecord(NEW_RECORD_ID) } : undefined}
      secondaryActions={
        <>
          {actions}
          <ListExportButton collection={collection.name} query={filters} />
        </>
      }
    >
      {children}
    </ListToolbar>
  );
}

export function ArchivedFilter() {
  const t = useTranslate();
  return <CheckboxFilter name="archived" label={t('records.archived')} />;
}
