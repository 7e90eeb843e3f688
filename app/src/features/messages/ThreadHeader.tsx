import type { ThreadShift } from '@patrol/domain/schemas/messages';
import type { PropsWithChildren } from 'react';
import { useFormatter } from '../../i18n/use-translate.ts';
import { Column, Row } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { MAX_PINNED_FONT_SCALE } from '../../ui/theme.ts';
import { formatShiftDayAndTimes } from '../shifts/shift-labels.ts';

/** `children` are icon buttons. */
export function ThreadHeader({ title, shift, children }: PropsWithChildren<{ title: string; shift: ThreadShift }>) {
  const formatter = useFormatter();
  return (
    <Row gap="none">
      <Column fill gap="none">
        <Text variant="strong" numberOfLines={2} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {formatShiftDayAndTimes(formatter, shift)}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
