import type { ThreadShift } from '@patrol/domain/schemas/messages';
import type { PropsWithChildren } from 'react';
import { useFormatter } from '../../i18n/use-translate.ts';
import { Column, Row } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { formatShiftDayAndTimes } from '../shifts/shift-labels.ts';

/** The header does not scroll, and has to leave room for the messages above the keyboard. */
const MAX_FONT_SCALE = 1.25;

/** `children` are icon buttons. */
export function ThreadHeader({ title, shift, children }: PropsWithChildren<{ title: string; shift: ThreadShift }>) {
  const formatter = useFormatter();
  return (
    <Row gap="none">
      <Column fill gap="none">
        <Text variant="strong" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatShiftDayAndTimes(formatter, shift)}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
