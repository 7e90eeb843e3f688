import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';

interface RecordCardProps {
  title: string;
  /** Empty details are left out. */
  details: (string | null)[];
  trailing?: ReactNode;
}

const MAX_DETAIL_LINE_COUNT = 4;

/** The content of a row in a list that is too narrow for a table. */
export function RecordCard({ title, details, trailing }: RecordCardProps) {
  return (
    <Column gap="none">
      <Row wrap gap="xs" justify="space-between">
        <Text variant="strong">{title}</Text>
        {trailing}
      </Row>
      <Text variant="caption" numberOfLines={MAX_DETAIL_LINE_COUNT}>
        {details.filter(Boolean).join(' · ')}
      </Text>
    </Column>
  );
}
