import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';

interface RecordCardProps {
  title: string;
  /** Empty details are left out. */
  details: (string | null)[];
  trailing?: ReactNode;
}

/** The content of a row in a list that is too narrow for a table. */
export function RecordCard({ title, details, trailing }: RecordCardProps) {
  return (
    <Row>
      <Column fill gap="none">
        <Text variant="strong">{title}</Text>
        <Text variant="caption" numberOfLines={2}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
