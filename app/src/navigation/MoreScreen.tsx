import { router } from 'expo-router';
import { useProfile } from '../features/auth/use-session.ts';
import { useTranslate } from '../i18n/use-translate.ts';
import { ListRow } from '../ui/ListRow.tsx';
import { Panel } from '../ui/Panel.tsx';
import { Screen } from '../ui/Screen.tsx';
import { getAvailableGroups, getTabItems } from './items.ts';

export function MoreScreen() {
  const t = useTranslate();
  const profile = useProfile();
  return (
    <Screen title={t('navigation.more')}>
      {getAvailableGroups(profile, getTabItems(profile)).map((group) => (
        <Panel key={group.labelKey} title={t(group.labelKey)} isFlush>
          {group.items.map(({ path, labelKey, icon }) => (
            <ListRow key={path} icon={icon} title={t(labelKey)} onPress={() => router.push(path)} />
          ))}
        </Panel>
      ))}
    </Screen>
  );
}
