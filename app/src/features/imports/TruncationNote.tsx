import { useTranslate } from '../../i18n/use-translate.ts';
import { Text } from '../../ui/Text.tsx';

export function TruncationNote(counts: { shownCount: number; totalCount: number }) {
  const t = useTranslate();
  if (counts.shownCount >= counts.totalCount) return null;
  return <Text variant="caption">{t('imports.shownOf', counts)}</Text>;
}
