import { router, usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useProfile } from '../features/auth/use-session.ts';
import { useGuardUnreadCount } from '../features/messages/use-unread-count.ts';
import { useRejectedCount } from '../features/outbox/use-outbox.ts';
import { SosButton } from '../features/safety/SosButton.tsx';
import { useOpenTaskCount } from '../features/tasks/use-open-task-count.ts';
import { IsBottomInsetCoveredContext } from '../ui/Screen.tsx';
import { GUARD_ITEMS, isItemAvailable } from './items.ts';
import { TabBar } from './TabBar.tsx';
import { useHeaderOptions } from './use-header-options.ts';

function GuardTabBar() {
  const profile = useProfile();
  const badgeCounts = {
    '/guard/tasks': useOpenTaskCount(),
    '/guard/messages': useGuardUnreadCount(),
    '/guard/settings': useRejectedCount(),
  };
  return (
    <TabBar
      items={GUARD_ITEMS.filter((item) => isItemAvailable(item, profile))}
      activePath={usePathname()}
      badgeCounts={badgeCounts}
      onSelect={(path) => router.navigate(path)}
    />
  );
}

export function GuardTabs() {
  const headerOptions = useHeaderOptions();
  return (
    <IsBottomInsetCoveredContext value>
      <Tabs tabBar={() => <GuardTabBar />} screenOptions={{ ...headerOptions, headerRight: () => <SosButton /> }}>
        <Tabs.Screen name="index" />
        <Tabs.Screen name="tasks" />
        <Tabs.Screen name="messages" />
        <Tabs.Screen name="settings" />
      </Tabs>
    </IsBottomInsetCoveredContext>
  );
}
