import type { ReactNode } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Column } from '../../ui/Layout.tsx';
import { RowFrame } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { useHasLargeText } from '../../ui/use-has-large-text.ts';
import type { CurrentRound } from './local-shifts.ts';
import { CheckpointStateChip } from './StateChips.tsx';

export function CheckpointList({ round, action }: { round: CurrentRound; action: ReactNode }) {
  const t = useTranslate();
  const isStacked = useHasLargeText();
  return (
    <Panel title={t('navigation.checkpoints')} action={action} isFlush>
      {round.checkpoints.map(({ id, name, state }, index) => (
        <RowFrame key={id}>
          <Text variant="readout" color="muted">
            {String(index + 1).padStart(2, '0')}
          </Text>
          <Column fill gap="xs">
            <Text variant="strong">{name}</Text>
            {isStacked && <CheckpointStateChip state={state} />}
          </Column>
          {!isStacked && <CheckpointStateChip state={state} />}
        </RowFrame>
      ))}
    </Panel>
  );
}
