import type { Shift } from '@patrol/domain/schemas/shifts';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { Column, Row } from '../../ui/Layout.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { useHasLargeText } from '../../ui/use-has-large-text.ts';
import { formatShiftDayAndTimes } from '../shifts/shift-labels.ts';
import { RoundStatus } from './RoundStatus.tsx';
import { ShiftStatusChip } from './StateChips.tsx';
import { useCurrentRound } from './use-local-shifts.ts';

/** The site and the times of a shift, and its current round once it is active. */
export function PostPanel({ shift }: { shift: Shift }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const round = useCurrentRound(shift);
  const hasLargeText = useHasLargeText();
  const isPatrolling = shift.status === 'active' && round !== null;
  return (
    <Panel>
      <Column gap="xs">
        <Row wrap={hasLargeText} justify="space-between" align="flex-start">
          <Text variant="heading">{shift.siteName}</Text>
          <Column>
            <ShiftStatusChip shift={shift} />
          </Column>
        </Row>
        <Text variant="readout" color="muted">
          {formatShiftDayAndTimes(formatter, shift)}
        </Text>
        {!isPatrolling && <Text color="muted">{shift.routeName ?? t('guard.home.noRoute')}</Text>}
      </Column>
      {isPatrolling && <RoundStatus shift={shift} round={round} />}
    </Panel>
  );
}
