import { StyleSheet } from 'react-native';
import { useTranslate } from '../../i18n/use-translate.ts';
import { IconButton } from '../../ui/Button.tsx';
import { Row } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';

interface PagerProps {
  offset: number;
  pageSize: number;
  rowCount: number;
  onChange(offset: number): void;
}

export function Pager({ offset, pageSize, rowCount, onChange }: PagerProps) {
  const t = useTranslate();
  const endOffset = Math.min(offset + pageSize, rowCount);
  return (
    <Row gap="none" style={styles.pager}>
      <Text variant="caption" aria-live="polite">
        {t('reports.rowRange', { first: offset + 1, last: endOffset, total: rowCount })}
      </Text>
      <IconButton
        icon="chevron-left"
        label={t('reports.previousPage')}
        isDisabled={offset === 0}
        onPress={() => onChange(offset - pageSize)}
      />
      <IconButton
        icon="chevron-right"
        label={t('reports.nextPage')}
        isDisabled={endOffset === rowCount}
        onPress={() => onChange(endOffset)}
      />
      <IconButton
        icon="page-last"
        label={t('reports.lastPage')}
        isDisabled={endOffset === rowCount}
        onPress={() => onChange(rowCount - 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ pager: { flexShrink: 1 } });
