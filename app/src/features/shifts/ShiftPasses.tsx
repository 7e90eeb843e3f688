import { describePassFlag } from '@patrol/domain/locales/describe';
import { hasCoordinates } from '@patrol/domain/rules/distance';
import type { Pass } from '@patrol/domain/schemas/passes';
import type { ShiftActivity } from '@patrol/domain/schemas/shift-activity';
import type { ShiftDetail } from '@patrol/domain/schemas/shifts';
import { useState } from 'react';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { ExpandableRows } from '../../ui/ExpandableRows.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import type { StatusAppearance } from '../../ui/StatusChip.tsx';
import { MarkerMap } from '../map/MarkerMap.tsx';
import { CHECKPOINT_STATE_APPEARANCES } from '../patrol/StateChips.tsx';
import { PassDialog } from './PassDialog.tsx';
import { PassGrid } from './PassGrid.tsx';

interface ShiftPassesProps {
  shift: ShiftDetail;
  checkpoints: ShiftActivity['checkpoints'];
  passes: Pass[];
}

const INITIAL_FLAGGED_ROW_COUNT = 5;

function getPassAppearance({ state, flags }: Pass): StatusAppearance {
  return state === null || flags.length > 0 ? { icon: 'flag', tone: 'warning' } : CHECKPOINT_STATE_APPEARANCES[state];
}

/** The grid, the flagged passes and the map. Each of them opens a pass in the same dialog. */
export function ShiftPasses({ shift, checkpoints, passes }: ShiftPassesProps) {
  const t = useTranslate();
  const { formatTime } = useFormatter();
  const [selectedPasses, setSelectedPasses] = useState<Pass[]>([]);
  const getPassLabel = (pass: Pass) => `${pass.checkpointName} · ${formatTime(pass.scannedAt, shift.timezone)}`;
  const flaggedPasses = passes.filter(({ flags }) => flags.length > 0);
  const markers = passes.filter(hasCoordinates).map((pass) => ({
    id: pass.id,
    lat: pass.lat,
    lng: pass.lng,
    label: getPassLabel(pass),
    ...getPassAppearance(pass),
    onPress: () => setSelectedPasses([pass]),
  }));
  return (
    <>
      <PassGrid shift={shift} checkpoints={checkpoints} passes={passes} onSelectPasses={setSelectedPasses} />
      {flaggedPasses.length > 0 && (
        <Panel title={t('shifts.flagged')} isFlush>
          <ExpandableRows
            items={flaggedPasses}
            initialCount={INITIAL_FLAGGED_ROW_COUNT}
            renderItem={(pass) => (
              <ListRow
                {...getPassAppearance(pass)}
                title={getPassLabel(pass)}
                subtitle={pass.flags.map((flag) => describePassFlag(t, flag, pass)).join('\n')}
                onPress={() => setSelectedPasses([pass])}
              />
            )}
          />
        </Panel>
      )}
      {markers.length > 0 && (
        <Panel title={t('shifts.map')} isFlush>
          <MarkerMap markers={markers} />
        </Panel>
      )}
      <PassDialog passes={selectedPasses} timezone={shift.timezone} onClose={() => setSelectedPasses([])} />
    </>
  );
}
