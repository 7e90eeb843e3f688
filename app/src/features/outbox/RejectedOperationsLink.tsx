import { router } from 'expo-router';
import { useTranslate } from '../../i18n/use-translate.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { DELIVERY_APPEARANCES } from './appearances.ts';
import { useRejectedCount } from './use-outbox.ts';

export function RejectedOperationsLink() {
  const t = useTranslate();
  const count = useRejectedCount();
  if (count === 0) return null;
  return (
    <Panel tone="danger" isFlush>
      <ListRow
        {...DELIVERY_APPEARANCES.rejected}
        title={t('guard.rejected.title')}
        subtitle={t('guard.rejected.summary', { count })}
        onPress={() => router.navigate('/guard/needs-attention')}
      />
    </Panel>
  );
}
