import { customAlphabet } from 'nanoid';
import { useCacheSection } from '../src/features/outbox/use-guard-client.ts';
import { getRouteCheckpoints } from '../src/features/patrol/local-shifts.ts';
import { useActiveShift } from '../src/features/patrol/use-local-shifts.ts';
import { Button } from '../src/ui/Button.tsx';
import { Row } from '../src/ui/Layout.tsx';

export interface SimulatedTag {
  value: string;
  lat: number | null;
  lng: number | null;
}

const generateHexDigits = customAlphabet('0123456789ABCDEF', 12);

/** One button for each tag on the running shift's route, and one for a tag that nobody has registered. */
export function TagButtons({ field, onSelect }: { field: 'nfcUid' | 'qrValue'; onSelect(tag: SimulatedTag): void }) {
  const shift = useActiveShift();
  const cachedCheckpoints = useCacheSection('checkpoints');
  const checkpoints = shift ? getRouteCheckpoints(shift, cachedCheckpoints) : [];
  const icon = field === 'nfcUid' ? 'nfc-tap' : 'qrcode';
  return (
    <Row wrap justify="center">
      {checkpoints.map(
        ({ id, name, lat, lng, [field]: value }) =>
          value !== null && <Button key={id} icon={icon} label={name} onPress={() => onSelect({ value, lat, lng })} />,
      )}
      <Button
        icon={icon}
        label="Unknown tag"
        onPress={() => onSelect({ value: `04${generateHexDigits()}`, lat: null, lng: null })}
      />
    </Row>
  );
}
