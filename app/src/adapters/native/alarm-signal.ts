import type { AlarmSignal } from '../alarm-signal.ts';
import { playAlarmSound } from '../shared/alarm-sound.ts';

export const alarmSignal: AlarmSignal = { playSound: playAlarmSound, desktopNotifications: null };
