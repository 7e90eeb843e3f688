import { createContext } from 'react';
import { useRequiredContext } from '../use-required-context.ts';
import type { AlarmSignal } from './alarm-signal.ts';
import type { Camera } from './camera.ts';
import type { Charts } from './charts.ts';
import type { Clock } from './clock.ts';
import type { Connectivity } from './connectivity.ts';
import type { Files } from './files.ts';
import type { Haptics } from './haptics.ts';
import type { LocationProvider } from './location-provider.ts';
import type { Maps } from './maps.ts';
import type { NfcReader } from './nfc-reader.ts';
import type { PhotoCapture } from './photo-capture.ts';
import type { PhotoStorage } from './photo-storage.ts';
import type { PushNotifications } from './push-notifications.ts';
import type { Reminders } from './reminders.ts';
import type { RowStorage } from './row-storage.ts';
import type { SessionStorage } from './session-storage.ts';
import type { System } from './system.ts';

/** Everything that differs between a phone, a browser and a test. An entry point builds it. */
export interface Adapters {
  serverUrl: string;
  fetch(url: string, options: RequestInit): Promise<Response>;
  generateId(): string;
  alarmSignal: AlarmSignal;
  camera: Camera;
  charts: Charts;
  clock: Clock;
  connectivity: Connectivity;
  files: Files;
  haptics: Haptics;
  locationProvider: LocationProvider;
  maps: Maps;
  nfcReader: NfcReader | null;
  photoCapture: PhotoCapture;
  photoStorage: PhotoStorage;
  pushNotifications: PushNotifications | null;
  reminders: Reminders | null;
  rowStorage: RowStorage;
  sessionStorage: SessionStorage;
  system: System;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  return useRequiredContext(AdaptersContext, 'AdaptersContext');
}
