import type { AlarmSignal } from '../alarm-signal.ts';

export const alarmSignal: AlarmSignal = {};
