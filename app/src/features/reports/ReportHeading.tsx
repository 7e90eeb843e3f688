import type { ReportType } from '@patrol/domain/schemas/reports';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../i18n/use-translate.ts';
import { ButtonRow } from '../../ui/Button.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsAtLeast } from '../../ui/theme.ts';

/** The children are the report's buttons. */
export function ReportHeading({ type, subtitle, children }: PropsWithChildren<{ type: ReportType; subtitle: string }>) {
  const t = useTranslate();
  const isDesktop = useIsAtLeast('desktop');
  return (
    <Row wrap gap="md" justify="space-between">
      <Column gap="none" style={styles.titles}>
        <Text variant="title" role="heading" aria-level={2}>
          {t(`reports.type.${type}`)}
        </Text>
        <Text color="muted">{subtitle}</Text>
      </Column>
      <View style={[styles.buttons, !isDesktop && styles.stretched]}>
        <ButtonRow>{children}</ButtonRow>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  buttons: { flexShrink: 1 },
  stretched: { flexGrow: 1, maxWidth: '100%' },
});
