import { hasCoordinates } from '@patrol/domain/rules/distance';
import { compareByName } from '@patrol/domain/rules/names';
import { type Checkpoint, CheckpointSchema } from '@patrol/domain/schemas/checkpoints';
import { useState } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useAllItems } from '../../queries/use-queries.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { LinkRow } from '../../ui/forms/LinkRow.tsx';
import { OptionDialog } from '../../ui/inputs/OptionDialog.tsx';
import { toggleValue } from '../../ui/inputs/toggle-value.ts';
import { Column } from '../../ui/Layout.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { QueryView } from '../../ui/States.tsx';
import { MarkerMap } from '../map/MarkerMap.tsx';
import type { Marker } from '../map/MarkerPin.tsx';
import { RouteCheckpointRow } from './RouteCheckpointRow.tsx';

interface RouteCheckpointsInputProps {
  siteId: string;
  value: string[];
  onChange(checkpointIds: string[]): void;
  error: string | undefined;
}

/** Tags are usually registered along the walk. Imported checkpoints share one time. */
function compareByCreation(first: Checkpoint, second: Checkpoint): number {
  return Date.parse(first.createdAt) - Date.parse(second.createdAt) || compareByName(first, second);
}

/** The map hides labels that overlap, so a marker shows only its number in the list. */
function getRouteMarkers(routeCheckpoints: Checkpoint[]): Marker[] {
  return routeCheckpoints
    .map(({ id, lat, lng }, index) => ({ id, lat, lng, label: String(index + 1) }))
    .filter(hasCoordinates);
}

function CheckpointOrderEditor({
  siteId,
  value,
  onChange,
  error,
  checkpoints,
}: RouteCheckpointsInputProps & { checkpoints: Checkpoint[] }) {
  const t = useTranslate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const routeCheckpoints = value.flatMap((id) => checkpoints.find((checkpoint) => checkpoint.id === id) ?? []);
  const usableCheckpoints = checkpoints.filter(({ archived }) => !archived).sort(compareByCreation);
  const unusedIds = usableCheckpoints.map(({ id }) => id).filter((id) => !value.includes(id));
  const markers = getRouteMarkers(routeCheckpoints);
  const getIdsWithout = (removedId: string) => value.filter((id) => id !== removedId);

  function moveCheckpoint(id: string, targetIndex: number): void {
    const ids = getIdsWithout(id);
    ids.splice(targetIndex, 0, id);
    onChange(ids);
  }

  return (
    <>
      <Panel title={t('records.route.checkpointOrder')} isFlush>
        {routeCheckpoints.map((checkpoint, index) => (
          <RouteCheckpointRow
            key={checkpoint.id}
            checkpoint={checkpoint}
            index={index}
            isLast={index === routeCheckpoints.length - 1}
            onMove={(targetIndex) => moveCheckpoint(checkpoint.id, targetIndex)}
            onRemove={() => onChange(getIdsWithout(checkpoint.id))}
          />
        ))}
        {usableCheckpoints.length === 0 && (
          <LinkRow icon="plus" title={t('records.checkpoint.addFirst')} url={`/checkpoints/new?siteId=${siteId}`} />
        )}
        <Column padding="lg">
          {error ? <Banner tone="danger" message={error} /> : null}
          <ButtonRow>
            <Button
              icon="format-list-checks"
              label={t('records.route.chooseCheckpoints')}
              onPress={() => setIsPickerOpen(true)}
            />
            {unusedIds.length > 0 && (
              <Button
                icon="playlist-plus"
                label={t('records.route.addAll', { count: unusedIds.length })}
                onPress={() => onChange([...value, ...unusedIds])}
              />
            )}
          </ButtonRow>
        </Column>
      </Panel>
      {markers.length > 0 && <MarkerMap markers={markers} />}
      {isPickerOpen && (
        <OptionDialog
          role="checkbox"
          title={t('navigation.checkpoints')}
          options={usableCheckpoints.map(({ id, name }) => ({ value: id, label: name }))}
          selectedValues={value}
          onSelect={(id) => onChange(toggleValue(value, id))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** Chooses and orders a route's checkpoints among those of the site. */
export function RouteCheckpointsInput(props: RouteCheckpointsInputProps) {
  const { siteId } = props;
  const activeQuery = useAllItems('/checkpoints', CheckpointSchema, { siteId });
  // An archived route can still name an archived checkpoint.
  const { data: archivedCheckpoints = [] } = useAllItems('/checkpoints', CheckpointSchema, {
    siteId,
    archived: 'true',
  });
  return (
    <QueryView query={activeQuery}>
      {(checkpoints) => <CheckpointOrderEditor {...props} checkpoints={[...checkpoints, ...archivedCheckpoints]} />}
    </QueryView>
  );
}
