import type { Localiser } from '@patrol/domain/report-views/view';
import { useMemo } from 'react';
import { useFormatter, useTranslate } from './use-translate.ts';

export function useLocaliser(): Localiser {
  const t = useTranslate();
  const formatter = useFormatter();
  return useMemo(() => ({ t, ...formatter }), [t, formatter]);
}
