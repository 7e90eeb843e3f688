import { nanoid } from 'nanoid';
import type { Adapters } from '../adapters.ts';
import { systemClock } from '../clock.ts';
import { alarmSignal } from './alarm-signal.ts';
import { camera } from './camera.tsx';
import { charts } from './charts.tsx';
import { connectivity } from './connectivity.ts';
import { files } from './files.ts';
import { haptics } from './haptics.ts';
import { locationProvider } from './location-provider.ts';
import { maps } from './maps.tsx';
import { photoCapture } from './photo-capture.tsx';
import { photoStorage } from './photo-storage.ts';
import { rowStorage } from './row-storage.ts';
import { sessionStorage } from './session-storage.ts';
import { system } from './system.ts';

export function createBrowserAdapters(): Adapters {
  return {
    serverUrl: window.location.origin,
    fetch: (url, options) => fetch(url, options),
    generateId: () => nanoid(),
    clock: systemClock,
    nfcReader: null,
    pushNotifications: null,
    reminders: null,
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
    rowStorage,
    sessionStorage,
    system,
  };
}
