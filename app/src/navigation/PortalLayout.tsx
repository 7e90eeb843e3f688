import { router, Stack, useIsFocused, usePathname } from 'expo-router';
import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useProfile } from '../features/auth/use-session.ts';
import { UrgentBar } from '../features/dashboard/UrgentBar.tsx';
import { useControlUnreadCount } from '../features/messages/use-unread-count.ts';
import { useTranslate } from '../i18n/use-translate.ts';
import { useLiveQueries } from '../queries/use-live-queries.ts';
import { Banner } from '../ui/Banner.tsx';
import { Column, Row } from '../ui/Layout.tsx';
import { IsBottomInsetCoveredContext } from '../ui/Screen.tsx';
import { useIsAtLeast } from '../ui/theme.ts';
import { findPortalItem, getTabItems, HOME_PATHS, isItemAvailable, isSectionRoot, MORE_ITEM } from './items.ts';
import { SessionGate } from './SessionGate.tsx';
import { Sidebar } from './Sidebar.tsx';
import { type MenuProps, TabBar } from './TabBar.tsx';
import { UnavailableScreen } from './UnavailableScreen.tsx';
import { useBackToFirstTab } from './use-back-to-first-tab.ts';
import { useHeaderOptions } from './use-header-options.ts';
import { useSectionBackButton } from './use-section-back-button.tsx';

/** A tab starts a new stack. */
function openTab(path: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(path);
}

/** The sidebar leads to every section, so a section's first screen has no back button. */
function getSidebarScreenOptions(routeName: string) {
  const rootOptions = isSectionRoot(routeName) && { headerBackVisible: false, headerLeft: () => null };
  return { animation: 'none', ...rootOptions } as const;
}

/** What a control room needs on every page. */
function LiveStatus() {
  const t = useTranslate();
  const isConnected = useLiveQueries();
  return (
    <>
      <UrgentBar />
      {!isConnected && (
        <Banner isPinned tone="warning" icon="lan-disconnect" message={t('navigation.connectionLost')} />
      )}
    </>
  );
}

function RouteGate({ routeName, children }: PropsWithChildren<{ routeName: string }>) {
  const profile = useProfile();
  const item = findPortalItem(`/${routeName}`);
  const isFocused = useIsFocused();
  useSectionBackButton();
  // With a sidebar the stack is the browser's history and only grows, so covered screens are unmounted.
  if (useIsAtLeast('tablet') && !isFocused) return null;
  return item !== undefined && isItemAvailable(item, profile) ? children : <UnavailableScreen reason="noAccess" />;
}

/** A section without a tab, such as an alert opened from the Dashboard, leaves the previous tab selected. */
function PortalTabBar({ activePath, badgeCounts }: MenuProps) {
  const items = getTabItems(useProfile());
  const [selectedPath, setSelectedPath] = useState(MORE_ITEM.path);
  const activeTab = items.find(({ path }) => path === activePath);
  if (activeTab !== undefined && activeTab.path !== selectedPath) setSelectedPath(activeTab.path);
  return <TabBar items={items} activePath={selectedPath} badgeCounts={badgeCounts} onSelect={openTab} />;
}

function PortalShell() {
  const profile = useProfile();
  const headerOptions = useHeaderOptions();
  const hasSidebar = useIsAtLeast('tablet');
  const activePath = findPortalItem(usePathname())?.path;
  const badgeCounts = { '/messages': useControlUnreadCount() };
  const insets = useSafeAreaInsets();
  useBackToFirstTab(HOME_PATHS[profile.user.role]);
  return (
    <Row fill gap="none" align="stretch">
      {hasSidebar && <Sidebar activePath={activePath} badgeCounts={badgeCounts} />}
      <Column fill gap="none">
        <Column fill gap="none" role="main">
          <IsBottomInsetCoveredContext value>
            <Stack
              screenOptions={({ route }) => ({
                ...headerOptions,
                ...(hasSidebar && getSidebarScreenOptions(route.name)),
              })}
              screenLayout={({ route, children }) => <RouteGate routeName={route.name}>{children}</RouteGate>}
            />
          </IsBottomInsetCoveredContext>
          {profile.user.role !== 'client' && <LiveStatus />}
        </Column>
        {hasSidebar ? (
          // Keeps the screen and LiveStatus clear of the home indicator.
          <View style={{ height: insets.bottom }} />
        ) : (
          <PortalTabBar activePath={activePath} badgeCounts={badgeCounts} />
        )}
      </Column>
    </Row>
  );
}

function PortalRoleGate() {
  return useProfile().user.role === 'guard' ? <UnavailableScreen reason="noAccess" /> : <PortalShell />;
}

export function PortalLayout() {
  return (
    <SessionGate>
      <PortalRoleGate />
    </SessionGate>
  );
}
