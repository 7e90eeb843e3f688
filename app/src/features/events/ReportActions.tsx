import type { Shift } from '@patrol/domain/schemas/shifts';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button, type ButtonProps } from '../../ui/Button.tsx';
import { Row } from '../../ui/Layout.tsx';
import { useIsModuleEnabled } from '../auth/use-session.ts';
import { useActiveVisits } from '../visits/use-active-visits.ts';
import { EVENT_TYPE_ICONS } from './appearance.ts';

/** The button that starts a report, and `otherAction` beside it. */
export function ReportActions({ otherAction }: { otherAction: ButtonProps | undefined }) {
  const t = useTranslate();
  return (
    <Row wrap>
      <View style={styles.action}>
        <Button
          icon={EVENT_TYPE_ICONS.incident}
          label={t('events.report.action')}
          onPress={() => router.navigate('/guard/report')}
        />
      </View>
      {otherAction && (
        <View style={styles.action}>
          <Button {...otherAction} />
        </View>
      )}
    </Row>
  );
}

export function ShiftReportActions({ shift }: { shift: Shift }) {
  const t = useTranslate();
  const count = useActiveVisits(shift.siteId).length;
  const visitorsAction = {
    icon: EVENT_TYPE_ICONS.visit,
    label: count === 0 ? t('events.visit.title') : t('events.visit.titleWithCount', { count }),
    onPress: () => router.navigate('/guard/visitors'),
  };
  return <ReportActions otherAction={useIsModuleEnabled('visitors') ? visitorsAction : undefined} />;
}

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } });
