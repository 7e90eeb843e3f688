import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { showUnassignedShifts } from './roster-navigation.ts';

/** Leads to the `count` shifts that the row of unassigned shifts leaves out. */
export function MoreUnassignedButton({ count }: { count: number }) {
  const t = useTranslate();
  if (count === 0) return null;
  return <Button variant="text" label={t('roster.moreUnassigned', { count })} onPress={showUnassignedShifts} />;
}
