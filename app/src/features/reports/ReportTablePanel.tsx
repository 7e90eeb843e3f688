import type { ReportTable } from '@patrol/domain/report-views/view';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslate } from '../../i18n/use-translate.ts';
import { IconButton } from '../../ui/Button.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { RowFrame } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { useMeasuredWidth } from '../../ui/use-measured-width.ts';
import { CardCells, getColumnStyle, TableCells } from './ReportRow.tsx';

/** The width that one unit of a column's `flex` needs. */
const MIN_WIDTH_PER_FLEX = 62;
const TABLE_PAGE_SIZE = 15;
const CARD_PAGE_SIZE = 5;

interface PagerProps {
  offset: number;
  pageSize: number;
  rowCount: number;
  onChange(offset: number): void;
}

function Pager({ offset, pageSize, rowCount, onChange }: PagerProps) {
  const t = useTranslate();
  const endOffset = Math.min(offset + pageSize, rowCount);
  return (
    <Row gap="none">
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

/** One page of rows at a time: a table where its columns fit, and cards otherwise. */
export function ReportTablePanel({ table, canOpenRecords }: { table: ReportTable; canOpenRecords: boolean }) {
  const { title, columns, rows, collection, note } = table;
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { measuredWidth, onLayout } = useMeasuredWidth();
  const width = measuredWidth ?? windowWidth;
  const [rowIndex, setRowIndex] = useState(0);
  const isTable = width >= columns.reduce((sum, { flex }) => sum + flex, 0) * MIN_WIDTH_PER_FLEX * fontScale;
  const Cells = isTable ? TableCells : CardCells;
  const pageSize = isTable ? TABLE_PAGE_SIZE : CARD_PAGE_SIZE;
  const offset = Math.floor(Math.min(rowIndex, rows.length - 1) / pageSize) * pageSize;
  const pager = <Pager offset={offset} pageSize={pageSize} rowCount={rows.length} onChange={setRowIndex} />;
  return (
    <View onLayout={onLayout}>
      <Panel isFlush title={title} action={rows.length > pageSize && pager}>
        {isTable && (
          <RowFrame>
            <Row fill>
              {columns.map((column) => (
                <View key={column.label} style={getColumnStyle(column)}>
                  <Text variant="captionStrong" color="muted" style={column.kind === 'number' && styles.numberLabel}>
                    {column.label}
                  </Text>
                </View>
              ))}
            </Row>
          </RowFrame>
        )}
        {rows.slice(offset, offset + pageSize).map((row) => (
          <RowFrame
            key={row.id}
            onPress={canOpenRecords && collection ? () => router.push(`/${collection}/${row.id}`) : undefined}
          >
            <Column fill gap="xs">
              <Cells columns={columns} row={row} />
              {table.getDescription && (
                <Text numberOfLines={canOpenRecords ? 3 : undefined}>{table.getDescription(row)}</Text>
              )}
            </Column>
          </RowFrame>
        ))}
        {note !== undefined && (
          <RowFrame>
            <Text variant="caption">{note}</Text>
          </RowFrame>
        )}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({ numberLabel: { textAlign: 'right' } });
