import { useImperativeHandle } from 'react';
import type { ViewfinderProps } from '../src/adapters/photo-capture.ts';
import { Column } from '../src/ui/Layout.tsx';
import { Text } from '../src/ui/Text.tsx';

async function drawPhoto(): Promise<Uint8Array<ArrayBuffer>> {
  const canvas = new OffscreenCanvas(800, 600);
  const context = canvas.getContext('2d');
  if (context === null) throw new Error('the canvas has no 2d context');
  context.fillStyle = 'white';
  context.font = '48px sans-serif';
  context.fillText(`Simulated photo, ${new Date().toLocaleTimeString()}`, 60, 310);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new Uint8Array(await blob.arrayBuffer());
}

export function SimulatedViewfinder({ ref, onReady }: ViewfinderProps) {
  useImperativeHandle(ref, () => ({ takePhoto: drawPhoto }));
  return (
    <Column fill justify="center" onLayout={onReady}>
      <Text color="onChrome" isCentered>
        Simulated camera
      </Text>
    </Column>
  );
}
