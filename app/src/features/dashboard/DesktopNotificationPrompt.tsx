import type { Permission } from '../../adapters/permission.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { usePermission } from '../../ui/use-permission.ts';

export function DesktopNotificationPrompt({ permission }: { permission: Permission }) {
  const t = useTranslate();
  const { status, action } = usePermission(permission, t('dashboard.urgent.allow'));
  if (status === null || status === 'granted') return null;
  return (
    <Row>
      <Icon name="bell-off-outline" size={18} />
      <Column fill>
        <Text variant="caption">
          {t(status === 'denied' ? 'dashboard.urgent.permissionDenied' : 'dashboard.urgent.permissionReason')}
        </Text>
      </Column>
      {action && <Button variant="text" {...action} />}
    </Row>
  );
}
