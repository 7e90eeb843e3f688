import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { ShortcutRow } from '../../ui/ShortcutRow.tsx';
import { EVENT_TYPE_ICONS } from './appearances.ts';

function useReportAction() {
  const t = useTranslate();
  return {
    icon: EVENT_TYPE_ICONS.incident,
    label: t('events.report.action'),
    onPress: () => router.navigate('/guard/report'),
  };
}

/** The primary action of a post without a route. */
export function ReportButton() {
  const reportAction = useReportAction();
  return <Button variant="primary" isLarge {...reportAction} />;
}

/** A patrol screen's primary action, `children`, with the report form one tap away beside it. */
export function ReportShortcutRow({ children }: PropsWithChildren) {
  const t = useTranslate();
  const reportAction = useReportAction();
  return (
    <ShortcutRow {...reportAction} shortLabel={t('guard.home.report')}>
      {children}
    </ShortcutRow>
  );
}
