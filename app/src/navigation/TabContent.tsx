import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../i18n/use-translate.ts';
import { CountBadge } from '../ui/CountBadge.tsx';
import { Icon } from '../ui/Icon.tsx';
import { Text } from '../ui/Text.tsx';
import { SPACING } from '../ui/theme.ts';
import type { NavigationItem } from './items.ts';

interface TabContentProps {
  item: NavigationItem;
  isActive: boolean;
  badgeCount: number | undefined;
}

/** An icon above a short label, in a phone's tab bar and a tablet's sidebar. */
export function TabContent({ item, isActive, badgeCount = 0 }: TabContentProps) {
  const t = useTranslate();
  const color = isActive ? 'accent' : 'onChromeMuted';
  return (
    <>
      <Icon name={item.icon} color={color} size={24} />
      <Text variant="captionStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.label}>
        {t(item.labelKey)}
      </Text>
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 11 },
  badge: { position: 'absolute', top: SPACING.xs, left: '50%', marginLeft: SPACING.xs },
});
