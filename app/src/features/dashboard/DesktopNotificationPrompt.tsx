import { StyleSheet } from 'react-native';
import type { Permission } from '../../adapters/permission.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Row } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { useFontScale } from '../../ui/use-has-large-text.ts';
import { usePermission } from '../../ui/use-permission.ts';

const MIN_REASON_WIDTH = 180;

export function DesktopNotificationPrompt({ permission }: { permission: Permission }) {
  const t = useTranslate();
  const { status, action } = usePermission(permission, t('dashboard.urgent.allow'));
  const flexBasis = MIN_REASON_WIDTH * useFontScale();
  if (status === null || status === 'granted') return null;
  return (
    <Row wrap justify="flex-end">
      <Row style={[styles.reason, { flexBasis }]}>
        <Icon name="bell-off-outline" size={18} />
        <Text variant="caption">
          {t(status === 'denied' ? 'dashboard.urgent.permissionDenied' : 'dashboard.urgent.permissionReason')}
        </Text>
      </Row>
      {action && <Button variant="text" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({ reason: { flexGrow: 1, flexShrink: 1 } });
