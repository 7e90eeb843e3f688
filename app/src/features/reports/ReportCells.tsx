import type { ReportColumn, ReportTable } from '@patrol/domain/report-views/view';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { IconName } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { StatusChip } from '../../ui/StatusChip.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING, type Tone } from '../../ui/theme.ts';
import { useHasLargeText } from '../../ui/use-has-large-text.ts';

type TableRow = ReportTable['rows'][number];
type ColumnKind = ReportColumn<TableRow>['kind'];

interface RowProps {
  columns: ReportColumn<TableRow>[];
  row: TableRow;
}

const STATUS_ICONS: Record<Tone, IconName> = {
  muted: 'calendar-clock-outline',
  info: 'walk',
  success: 'check',
  warning: 'clock-alert-outline',
  danger: 'alert-circle-outline',
};

export function getColumnStyle({ kind, flex }: ReportColumn<TableRow>): ViewStyle {
  return {
    flex,
    alignItems: kind === 'number' ? 'flex-end' : 'stretch',
    marginLeft: kind === 'status' ? SPACING.lg : 0,
  };
}

function Cell({ column, row, isTitle }: { column: ReportColumn<TableRow>; row: TableRow; isTitle?: boolean }) {
  const text = column.getText(row);
  const tone = column.getTone?.(row);
  const detail = column.getDetail?.(row);
  const variant = column.kind === 'number' ? 'readout' : 'body';
  return (
    <>
      {column.kind === 'status' && tone ? (
        <StatusChip label={text} tone={tone} icon={STATUS_ICONS[tone]} />
      ) : (
        <Text variant={isTitle ? 'strong' : variant} color={tone}>
          {text}
        </Text>
      )}
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </>
  );
}

export function TableCells({ columns, row }: RowProps) {
  return (
    <Row align="flex-start">
      {columns.map((column, index) => (
        <View key={column.label} style={getColumnStyle(column)}>
          <Cell column={column} row={row} isTitle={index === 0} />
        </View>
      ))}
    </Row>
  );
}

function LabelledCells({ columns, row }: RowProps) {
  const textStyle = useHasLargeText() ? styles.wideTextField : styles.textField;
  if (columns.length === 0) return null;
  return (
    <Row wrap align="flex-start" style={styles.fields}>
      {columns.map((column) => (
        <View key={column.label} style={column.kind === 'number' ? styles.numberField : textStyle}>
          <Text variant="caption">{column.label}</Text>
          <Cell column={column} row={row} />
        </View>
      ))}
    </Row>
  );
}

/** A row on a narrow screen: the first column and the status as its title, and the others below. */
export function CardCells({ columns: [titleColumn, ...columns], row }: RowProps) {
  const getColumns = (kind: ColumnKind) => columns.filter((column) => column.kind === kind);
  const renderCells = (kind: ColumnKind) =>
    getColumns(kind).map((column) => <Cell key={column.label} column={column} row={row} />);
  return (
    <Column gap="sm">
      <Row wrap align="flex-start" justify="space-between">
        <Column gap="none" style={styles.headingCell}>
          {titleColumn && <Cell column={titleColumn} row={row} isTitle />}
        </Column>
        <Column gap="none" style={styles.headingCell}>
          {renderCells('status')}
        </Column>
      </Row>
      <LabelledCells columns={getColumns('text')} row={row} />
      <LabelledCells columns={getColumns('number')} row={row} />
      {renderCells('paragraph')}
    </Column>
  );
}

const styles = StyleSheet.create({
  headingCell: { maxWidth: '100%' },
  fields: { columnGap: 0 },
  numberField: { minWidth: '25%', paddingRight: SPACING.md },
  textField: { width: '50%', flexGrow: 1, paddingRight: SPACING.md },
  wideTextField: { width: '100%' },
});
