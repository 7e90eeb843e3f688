import type { Coordinates } from '@patrol/domain/rules/distance';
import { LatitudeSchema, LongitudeSchema } from '@patrol/domain/schemas/primitives';
import * as v from 'valibot';
import { useAdapters } from '../../adapters/adapters.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { NumberInput } from '../../ui/inputs/NumberInput.tsx';
import { Row } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';
import type { Locator } from '../location/use-locator.ts';
import { MarkerMap } from '../map/MarkerMap.tsx';
import type { Marker } from '../map/MarkerPin.tsx';

interface NumberField {
  value: number | null | undefined;
  onChange(value: number | null): void;
}

interface CoordinateFields {
  lat: NumberField;
  lng: NumberField;
}

interface CoordinatesInputProps {
  fields: CoordinateFields;
  locator: Locator;
  markerLabel: string;
  /** Shown for orientation, such as the site's other checkpoints. */
  otherMarkers?: Marker[];
}

const CoordinatesSchema = v.object({ lat: LatitudeSchema, lng: LongitudeSchema });

// About 0.1 m.
const DECIMAL_COUNT = 6;
const MAP_HEIGHT = 260;

export function setCoordinates(fields: CoordinateFields, { lat, lng }: Coordinates): void {
  fields.lat.onChange(Number(lat.toFixed(DECIMAL_COUNT)));
  fields.lng.onChange(Number(lng.toFixed(DECIMAL_COUNT)));
}

function LocatorStatus({ state }: Pick<Locator, 'state'>) {
  const t = useTranslate();
  const { openAppSettings } = useAdapters().system;
  if (state.type === 'denied') {
    const action = openAppSettings ? { label: t('common.openSettings'), onPress: openAppSettings } : undefined;
    return <Banner tone="warning" message={t('records.position.denied')} action={action} />;
  }
  if (state.type === 'unavailable') return <Banner tone="warning" message={t('records.position.unavailable')} />;
  if (state.type !== 'located' || state.location.accuracyM === null) return null;
  return (
    <Text variant="caption" aria-live="polite">
      {t('records.position.accuracy', { metres: Math.ceil(state.location.accuracyM) })}
    </Text>
  );
}

/** A position that is picked on the map, measured by the device or typed. */
export function CoordinatesInput({ fields, locator, markerLabel, otherMarkers = [] }: CoordinatesInputProps) {
  const t = useTranslate();
  const coordinates = { lat: fields.lat.value, lng: fields.lng.value };
  const ownMarkers: Marker[] = v.is(CoordinatesSchema, coordinates)
    ? [{ ...coordinates, id: 'edited', label: markerLabel, isProminent: true }]
    : [];

  async function applyDeviceLocation(): Promise<void> {
    const location = await locator.measureLocation();
    if (location !== null) setCoordinates(fields, location);
  }

  return (
    <>
      <MarkerMap
        height={MAP_HEIGHT}
        markers={[...otherMarkers, ...ownMarkers]}
        onPressMap={(pressed) => setCoordinates(fields, pressed)}
      />
      <Text variant="caption">{t('records.position.hint')}</Text>
      <Button
        icon="crosshairs-gps"
        label={t('records.position.useDevice')}
        isBusy={locator.state.type === 'locating'}
        onPress={applyDeviceLocation}
      />
      <LocatorStatus state={locator.state} />
      <Row wrap align="flex-start">
        <NumberInput label={t('records.latitude')} isInline isSignedDecimal {...fields.lat} />
        <NumberInput label={t('records.longitude')} isInline isSignedDecimal {...fields.lng} />
      </Row>
    </>
  );
}
