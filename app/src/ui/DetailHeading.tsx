import type { PropsWithChildren, ReactNode } from 'react';
import { Column, Row } from './Layout.tsx';
import { Text } from './Text.tsx';

/** The title of a record with `action` beside it, above its status chips, `children`. */
export function DetailHeading({ title, action, children }: PropsWithChildren<{ title: string; action: ReactNode }>) {
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        {action}
      </Row>
      <Row wrap>{children}</Row>
    </Column>
  );
}
