import {
  type DataSubject,
  DataSubjectDetailSchema,
  DataSubjectListSchema,
  RetentionPolicySchema,
} from '@patrol/domain/schemas/privacy';
import { useState } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApiQuery } from '../../queries/use-queries.ts';
import { IconButton } from '../../ui/Button.tsx';
import { useDiscardConfirmation } from '../../ui/forms/UnsavedChangesProvider.tsx';
import { SearchInput } from '../../ui/inputs/SearchInput.tsx';
import { Column } from '../../ui/Layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { QueryView } from '../../ui/States.tsx';
import { Text } from '../../ui/Text.tsx';
import { useUrlFilters } from '../../ui/use-url-filters.ts';
import { DataSubjectView } from './DataSubjectView.tsx';
import { RetentionPanel } from './RetentionPanel.tsx';

function SearchPanel({ onSelect }: { onSelect(subject: DataSubject): void }) {
  const t = useTranslate();
  // Not in the URL, where the browser's history would keep the name of an erased person.
  const [search, setSearch] = useState('');
  const hasSearch = search.trim() !== '';
  const matches = useApiQuery(hasSearch ? '/data-subjects' : null, DataSubjectListSchema, { search });

  function renderMatches({ items }: { items: DataSubject[] }) {
    return items.map((subject) => (
      <ListRow
        key={subject.id}
        icon={subject.type === 'user' ? 'account-outline' : 'badge-account-horizontal-outline'}
        title={subject.name}
        subtitle={subject.email ?? t('privacy.subject.visitor')}
        onPress={() => onSelect(subject)}
      />
    ));
  }

  return (
    <Panel title={t('privacy.subject.title')} isFlush>
      <Column padding="lg">
        <Text color="muted">{t('privacy.subject.hint')}</Text>
        <SearchInput isInline={false} value={search} onChange={setSearch} />
        {matches.data?.items.length === 0 && <Text color="muted">{t('common.noMatches')}</Text>}
      </Column>
      {hasSearch && <QueryView query={matches}>{renderMatches}</QueryView>}
    </Panel>
  );
}

function SubjectPanel({ path, onClose }: { path: string; onClose(): void }) {
  const t = useTranslate();
  const query = useApiQuery(path, DataSubjectDetailSchema);
  return (
    <Panel
      title={t('users.person')}
      action={<IconButton icon="close" label={t('privacy.subject.chooseAnother')} onPress={onClose} />}
    >
      <QueryView query={query}>
        {(subject) => <DataSubjectView subject={subject} path={path} onErased={onClose} />}
      </QueryView>
    </Panel>
  );
}

function getSubjectPath({ userId, visitorId }: { userId?: string; visitorId?: string }): string | null {
  if (userId !== undefined) return `/data-subjects/users/${encodeURIComponent(userId)}`;
  return visitorId === undefined ? null : `/data-subjects/visitors/${encodeURIComponent(visitorId)}`;
}

export function PrivacyScreen() {
  const t = useTranslate();
  const runAfterDiscard = useDiscardConfirmation();
  const { filters, setFilters } = useUrlFilters('userId', 'visitorId');
  const policyQuery = useApiQuery('/retention', RetentionPolicySchema);
  const subjectPath = getSubjectPath(filters);

  function selectSubject({ type, id }: DataSubject): void {
    runAfterDiscard(() => setFilters(type === 'user' ? { userId: id } : { visitorId: id }));
  }

  return (
    <Screen title={t('navigation.privacy')}>
      {subjectPath === null ? (
        <>
          {/* At the end of the page, a phone's keyboard would cover the matches. */}
          <SearchPanel onSelect={selectSubject} />
          <QueryView query={policyQuery}>
            {(policy) => <RetentionPanel key={policy.version} policy={policy} />}
          </QueryView>
        </>
      ) : (
        <SubjectPanel path={subjectPath} onClose={() => setFilters({ userId: null, visitorId: null })} />
      )}
    </Screen>
  );
}
