import { getWeekStart } from '@patrol/domain/rules/roster';
import { addCalendarDays } from '@patrol/domain/rules/site-time';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { Button, IconButton } from '../../ui/Button.tsx';
import { Row } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';

interface WeekNavigationProps {
  date: string;
  today: string;
  onChange(date: string): void;
}

export function WeekNavigation({ date, today, onChange }: WeekNavigationProps) {
  const t = useTranslate();
  const { formatCalendarDate } = useFormatter();
  const moveByDays = (days: number) => onChange(addCalendarDays(date, days));
  return (
    <Row gap="none" justify="space-between">
      <IconButton icon="chevron-left" label={t('roster.previousWeek')} onPress={() => moveByDays(-7)} />
      <Text variant="strong" role="heading" aria-level={2} isCentered>
        {t('roster.weekOf', { date: formatCalendarDate(getWeekStart(date)) })}
      </Text>
      <IconButton icon="chevron-right" label={t('roster.nextWeek')} onPress={() => moveByDays(7)} />
      <Button variant="text" label={t('roster.today')} onPress={() => onChange(today)} />
    </Row>
  );
}
