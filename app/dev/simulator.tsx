import { type Coordinates, hasCoordinates } from '@patrol/domain/rules/distance';
import type { Adapters } from '../src/adapters/adapters.ts';
import type { QrScannerProps } from '../src/adapters/camera.ts';
import type { LocationFix } from '../src/adapters/location-provider.ts';
import type { NfcReadResult } from '../src/adapters/nfc-reader.ts';
import type { Permission } from '../src/adapters/permission.ts';
import { createObservable } from '../src/store/observable.ts';
import { SimulatedViewfinder } from './SimulatedViewfinder.tsx';
import { type SimulatedTag, TagButtons } from './TagButtons.tsx';

export interface SimulatorState {
  isAirplaneMode: boolean;
  locationMode: 'exact' | 'offset' | 'none';
  position: Coordinates | null;
  /** Set while the app waits for an NFC tag. */
  finishNfcRead: ((result: NfcReadResult) => void) | null;
}

export type Simulator = ReturnType<typeof createSimulator>;

const GRANTED: Permission = { getStatus: async () => 'granted', requestPermission: async () => 'granted' };
const LATITUDE_OF_200_M = 0.0018;
const FIX_INTERVAL_MS = 1000;

/** Replaces what a desktop browser lacks: NFC, a camera, a moving location and airplane mode. */
export function createSimulator(browserAdapters: Adapters) {
  const state = createObservable<SimulatorState>({
    isAirplaneMode: false,
    locationMode: 'exact',
    position: null,
    finishNfcRead: null,
  });
  const updateState = (values: Partial<SimulatorState>) => state.setValue({ ...state.getValue(), ...values });

  function setPosition(point: { lat: number | null; lng: number | null }): void {
    if (hasCoordinates(point)) updateState({ position: point });
  }

  function watchLocation(onFix: (fix: LocationFix) => void): () => void {
    function reportFix(): void {
      const { position, locationMode } = state.getValue();
      if (position === null) return;
      const lat = position.lat + (locationMode === 'offset' ? LATITUDE_OF_200_M : 0);
      // A receiver without satellites repeats an old fix, which the app must not use.
      const measuredAt = locationMode === 'none' ? new Date(0).toISOString() : browserAdapters.clock.getNow();
      onFix({ lat, lng: position.lng, accuracyM: 8, mocked: false, measuredAt });
    }
    const interval = setInterval(reportFix, FIX_INTERVAL_MS);
    const unsubscribe = state.subscribe(reportFix);
    reportFix();
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }

  async function readTag({ signal }: { signal: AbortSignal }): Promise<NfcReadResult> {
    const { promise, resolve } = Promise.withResolvers<NfcReadResult>();
    signal.addEventListener('abort', () => resolve({ type: 'cancelled' }));
    updateState({ finishNfcRead: resolve });
    return promise.finally(() => {
      if (state.getValue().finishNfcRead === resolve) updateState({ finishNfcRead: null });
    });
  }

  function QrScanner({ onScan }: QrScannerProps) {
    function scanCode(tag: SimulatedTag) {
      setPosition(tag);
      onScan(tag.value);
    }
    return <TagButtons field="qrValue" onSelect={scanCode} />;
  }

  const adapters: Adapters = {
    ...browserAdapters,
    fetch: (url, options) =>
      state.getValue().isAirplaneMode
        ? Promise.reject(new TypeError('airplane mode is on'))
        : browserAdapters.fetch(url, options),
    camera: { permission: GRANTED, QrScanner },
    photoCapture: { Viewfinder: SimulatedViewfinder },
    locationProvider: { permission: GRANTED, watchLocation },
    nfcReader: {
      canListenContinuously: true,
      getAvailability: async () => 'ready',
      openNfcSettings: () => undefined,
      readTag,
    },
  };

  return {
    adapters,
    state,
    updateState,
    setPosition,
    tapNfcTag(tag: SimulatedTag): void {
      setPosition(tag);
      state.getValue().finishNfcRead?.({ type: 'tag', uid: tag.value, isMifareClassic: false });
    },
    setAirplaneMode(isAirplaneMode: boolean): void {
      updateState({ isAirplaneMode });
      if (!isAirplaneMode) window.dispatchEvent(new Event('online'));
    },
  };
}
