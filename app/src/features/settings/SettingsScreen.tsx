import { describeErrorCode } from '@patrol/domain/locales/describe';
import { toLanguageOption } from '../../i18n/language-option.ts';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { ChipInput } from '../../ui/inputs/ChipInput.tsx';
import { Column } from '../../ui/Layout.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useProfile, useUserSession } from '../auth/use-session.ts';
import { RejectedOperationsLink } from '../outbox/RejectedOperationsLink.tsx';
import { SyncBadge } from '../outbox/SyncBadge.tsx';
import { useSyncStatus } from '../outbox/use-outbox.ts';
import { RecordedDataPanel } from '../privacy/PrivacyNotice.tsx';
import { NotificationPrompt } from '../push/NotificationPrompt.tsx';
import { SignOutButton } from './SignOutButton.tsx';

function SyncPanel() {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const { errorCode, lastSyncedAt } = useSyncStatus();
  const [syncNow, isSyncing] = useAction(useUserSession().syncNow);
  return (
    <Panel title={t('guard.sync.title')}>
      <SyncBadge />
      {errorCode !== null && errorCode !== 'network_error' && (
        <Text color="danger">{describeErrorCode(t, errorCode)}</Text>
      )}
      {lastSyncedAt !== null && (
        <Text variant="caption">{t('guard.sync.lastSynced', { time: formatDateTime(lastSyncedAt) })}</Text>
      )}
      <Button icon="sync" label={t('guard.sync.syncNow')} isBusy={isSyncing} onPress={syncNow} />
    </Panel>
  );
}

export function SettingsScreen() {
  const t = useTranslate();
  const { user, organisation } = useProfile();
  const [setLanguage] = useAction(useUserSession().setLanguage);
  const languageOptions = organisation.languages.map(toLanguageOption);
  const isGuard = user.role === 'guard';
  return (
    <Screen title={t('navigation.settings')}>
      <Panel>
        <Column gap="none">
          <Text variant="heading">{user.name}</Text>
          <Text color="muted">{`${t(`common.role.${user.role}`)} · ${organisation.name}`}</Text>
          <Text color="muted">{user.email}</Text>
        </Column>
      </Panel>
      {isGuard && <RejectedOperationsLink />}
      {isGuard && <SyncPanel />}
      <Panel title={t('common.language')}>
        <ChipInput
          label={t('common.language')}
          isLabelHidden
          options={languageOptions}
          value={user.language}
          onChange={setLanguage}
        />
      </Panel>
      <NotificationPrompt />
      <SignOutButton />
      {isGuard && <RecordedDataPanel />}
    </Screen>
  );
}
