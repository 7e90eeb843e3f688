import type { PropsWithChildren, ReactNode } from 'react';
import { Column, Row } from './Layout.tsx';
import { Text } from './Text.tsx';

/** The title of a record above its status chips, `children`, with `action` beside them. */
export function DetailHeading({ title, action, children }: PropsWithChildren<{ title: string; action: ReactNode }>) {
  return (
    <Row align="flex-start">
      <Column fill gap="sm">
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        <Row wrap>{children}</Row>
      </Column>
      {action}
    </Row>
  );
}
