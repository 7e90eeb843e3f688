import { useTranslate } from '../../i18n/use-translate.ts';
import { StatusChip } from '../../ui/StatusChip.tsx';
import { DELIVERY_APPEARANCES } from './appearances.ts';

/** Marks a record that the server does not have yet. */
export function UnsentChip() {
  const t = useTranslate();
  return <StatusChip {...DELIVERY_APPEARANCES.unsent} label={t('guard.delivery.unsent')} />;
}
