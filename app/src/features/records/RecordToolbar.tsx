import { router } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button, IconButton } from '../../ui/Button.tsx';
import { ListExportButton } from '../../ui/DownloadButton.tsx';
import { useDiscardConfirmation } from '../../ui/forms/UnsavedChangesProvider.tsx';
import { CheckboxInput } from '../../ui/inputs/CheckboxInput.tsx';
import { RecordInput } from '../../ui/inputs/RecordInput.tsx';
import { SearchInput } from '../../ui/inputs/SearchInput.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { NEW_RECORD_ID, useRecordNavigation } from '../../ui/ListDetailScreen.tsx';
import { useIsAtLeast } from '../../ui/theme.ts';
import { useProfile } from '../auth/use-session.ts';
import type { Collection } from './collections.ts';
import { useRecordFilters } from './use-record-list.ts';

interface RecordToolbarProps {
  collection: Collection;
  /** The filter beside the search field. */
  filter?: ReactNode;
}

/** The children are the secondary controls. A narrow list shows them only on request. */
export function RecordToolbar({ collection, filter, children }: PropsWithChildren<RecordToolbarProps>) {
  const t = useTranslate();
  const isAdmin = useProfile().user.role === 'admin';
  const { selectedId, openRecord } = useRecordNavigation(collection.basePath);
  const { filters, setFilters } = useRecordFilters();
  const isWide = useIsAtLeast('desktop') && selectedId === undefined;
  const [isExpanded, setIsExpanded] = useState(false);
  const hasSecondaryFilter = Boolean(filters.archived ?? filters.status);

  const searchInput = <SearchInput value={filters.search} onChange={(search) => setFilters({ search })} />;
  const addButton = isAdmin && (
    <Button variant="primary" icon="plus" label={t('records.add')} onPress={() => openRecord(NEW_RECORD_ID)} />
  );
  const secondaryControls = (
    <>
      {children}
      <ListExportButton collection={collection.name} query={filters} />
    </>
  );
  if (isWide) {
    return (
      <Row fill wrap>
        {searchInput}
        {filter}
        {secondaryControls}
        {addButton}
      </Row>
    );
  }

  const expandButton = (
    <IconButton
      icon={isExpanded ? 'chevron-up' : 'dots-vertical'}
      label={t(isExpanded ? 'records.fewerOptions' : 'records.moreOptions')}
      isDisabled={hasSecondaryFilter}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  return (
    <Column fill gap="sm">
      <Row>
        {searchInput}
        {addButton}
        {!filter && expandButton}
      </Row>
      {filter ? (
        <Row>
          {filter}
          {expandButton}
        </Row>
      ) : null}
      {(isExpanded || hasSecondaryFilter) && <Row wrap>{secondaryControls}</Row>}
    </Column>
  );
}

export function SiteFilter() {
  const t = useTranslate();
  const { filters, setFilters } = useRecordFilters();
  return (
    <RecordInput
      path="/sites"
      label={t('common.site')}
      nullLabel={t('records.allSites')}
      isInline
      isLabelHidden
      value={filters.siteId}
      onChange={(siteId) => setFilters({ siteId })}
    />
  );
}

export function ArchivedFilter() {
  const t = useTranslate();
  const { filters, setFilters } = useRecordFilters();
  return (
    <Column style={styles.archivedFilter}>
      <CheckboxInput
        label={t('records.archived')}
        value={filters.archived === 'true'}
        onChange={(isChecked) => setFilters({ archived: isChecked ? 'true' : null })}
      />
    </Column>
  );
}

export function ImportButton({ collection }: { collection: Collection }) {
  const t = useTranslate();
  const runAfterDiscard = useDiscardConfirmation();
  const { siteId } = useRecordFilters().filters;
  const openImport = () => router.push({ pathname: '/import', params: { collection: collection.name, siteId } });
  return <Button icon="table-arrow-up" label={t('navigation.import')} onPress={() => runAfterDiscard(openImport)} />;
}

const styles = StyleSheet.create({ archivedFilter: { flexGrow: 1, flexBasis: 130 } });
