import type { ReportTable } from '@patrol/domain/report-views/view';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column, Row } from '../../ui/Layout.tsx';
import { RowFrame } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { useFontScale } from '../../ui/use-has-large-text.ts';
import { useMeasuredWidth } from '../../ui/use-measured-width.ts';
import { Pager } from './Pager.tsx';
import { CardCells, getColumnStyle, TableCells } from './ReportCells.tsx';

/** The width that one unit of a column's `flex` needs. */
const MIN_WIDTH_PER_FLEX = 62;
const TABLE_PAGE_SIZE = 15;
const CARD_PAGE_SIZE = 5;

/** One page of rows at a time: a table where its columns fit, and cards otherwise. */
export function ReportTablePanel({ table, canOpenRecords }: { table: ReportTable; canOpenRecords: boolean }) {
  const { title, columns, rows, collection, note } = table;
  const { width: windowWidth } = useWindowDimensions();
  const fontScale = useFontScale();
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
