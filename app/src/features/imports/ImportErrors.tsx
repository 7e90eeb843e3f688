import type { ImportFailure } from '@patrol/domain/schemas/imports';
import { useTranslate } from '../../i18n/use-translate.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { TruncationNote } from './TruncationNote.tsx';

export function ImportErrors({ errors, errorCount }: ImportFailure) {
  const t = useTranslate();
  return (
    <Panel
      isFlush
      title={t('imports.problems', { count: errorCount })}
      action={<TruncationNote shownCount={errors.length} totalCount={errorCount} />}
    >
      {errors.map(({ row, column, value, message }, index) => (
        <ListRow key={index} title={t('imports.cell', { row, column })}>
          {value !== '' && (
            <Text variant="readout" color="danger" numberOfLines={2}>
              {value}
            </Text>
          )}
          <Text color="muted">{message}</Text>
        </ListRow>
      ))}
    </Panel>
  );
}
