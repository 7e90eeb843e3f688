import 'intl-pluralrules';
import { getRandomValues } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';
import type { Adapters } from '../adapters.ts';
import { systemClock } from '../clock.ts';
import { alarmSignal } from './alarm-signal.ts';
import { camera } from './camera.ts';
import { charts } from './charts.tsx';
import { connectivity } from './connectivity.ts';
import { files } from './files.ts';
import { haptics } from './haptics.ts';
import { locationProvider } from './location-provider.ts';
import { maps } from './maps.tsx';
import { createNfcReader } from './nfc-reader.ts';
import { photoCapture } from './photo-capture.tsx';
import { photoStorage } from './photo-storage.ts';
import { pushNotifications } from './push-notifications.ts';
import { reminders } from './reminders.ts';
import { rowStorage } from './row-storage.ts';
import { sessionStorage } from './session-storage.ts';
import { system } from './system.ts';

const ID_LENGTH = 21;

// Hermes has neither a global `crypto` for nanoid nor Intl.PluralRules, which the first import adds.
const generateId = customRandom(urlAlphabet, ID_LENGTH, (byteCount) => getRandomValues(new Uint8Array(byteCount)));

export function createNativeAdapters(serverUrl: string): Adapters {
  return {
    serverUrl,
    fetch: (url, options) => fetch(url, options),
    generateId: () => generateId(),
    clock: systemClock,
    nfcReader: createNfcReader(systemClock),
    alarmSignal,
    camera,
    charts,
    connectivity,
    files,
    haptics,
    locationProvider,
    maps,
    photoCapture,
    photoStorage,
    pushNotifications,
    reminders,
    rowStorage,
    sessionStorage,
    system,
  };
}
