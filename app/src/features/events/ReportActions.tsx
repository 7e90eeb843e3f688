import type { Shift } from '@patrol/domain/schemas/shifts';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { Row } from '../../ui/Layout.tsx';
import { useIsModuleEnabled } from '../auth/use-session.ts';
import { useActiveVisits } from '../visits/use-active-visits.ts';
import { EVENT_TYPE_ICONS } from './appearance.ts';
import { OpenDrafts } from './OpenDrafts.tsx';
import { OwnReports } from './OwnReports.tsx';

export function ReportActions({ shift }: { shift: Shift }) {
  const t = useTranslate();
  const hasVisitorModule = useIsModuleEnabled('visitors');
  const count = useActiveVisits(shift.siteId).length;
  return (
    <>
      <Row wrap>
        <View style={styles.action}>
          <Button
            icon={EVENT_TYPE_ICONS.incident}
            label={t('events.report.action')}
            onPress={() => router.navigate('/guard/report')}
          />
        </View>
        {hasVisitorModule && (
          <View style={styles.action}>
            <Button
              icon={EVENT_TYPE_ICONS.visit}
              label={count === 0 ? t('events.visit.title') : t('events.visit.titleWithCount', { count })}
              onPress={() => router.navigate('/guard/visitors')}
            />
          </View>
        )}
      </Row>
      <OpenDrafts />
      <OwnReports shift={shift} />
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } });
