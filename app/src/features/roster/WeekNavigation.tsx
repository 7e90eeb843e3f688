import { getWeekStart } from '@patrol/domain/rules/roster';
import { addCalendarDays } from '@patrol/domain/rules/site-time';
import { StyleSheet } from 'react-native';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { Button, IconButton } from '../../ui/Button.tsx';
import { Row } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { useHasLargeText } from '../../ui/use-has-large-text.ts';
import { useToday } from '../../ui/use-today.ts';
import { useRosterFilters } from './use-roster-filters.ts';

export function WeekNavigation() {
  const t = useTranslate();
  const { formatCalendarDate } = useFormatter();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const { date, setFilters } = useRosterFilters();
  const moveByDays = (days: number) => setFilters({ date: addCalendarDays(date, days) });
  return (
    <Row wrap={hasLargeText} gap="none" justify={hasLargeText ? 'center' : 'space-between'} style={styles.bar}>
      <Row gap="none" style={styles.week}>
        <IconButton icon="chevron-left" label={t('roster.previousWeek')} onPress={() => moveByDays(-7)} />
        <Text variant="strong" role="heading" aria-level={2} isCentered>
          {t('roster.weekOf', { date: formatCalendarDate(getWeekStart(date)) })}
        </Text>
        <IconButton icon="chevron-right" label={t('roster.nextWeek')} onPress={() => moveByDays(7)} />
      </Row>
      <Button variant="text" label={t('roster.today')} onPress={() => setFilters({ date: today })} />
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { paddingRight: SPACING.sm }, week: { flexShrink: 1 } });
