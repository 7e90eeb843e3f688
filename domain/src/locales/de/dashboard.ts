import type { dashboard as english } from '../en/dashboard.ts';

export const dashboard: typeof english = {
  counts: {
    urgent: 'Dringend',
    behind: 'Im Rückstand',
    notStarted: 'Nicht begonnen',
    unassigned: 'Unbesetzt',
    onDuty: 'Im Dienst',
  },
  attention: {
    sos: 'SOS',
    welfare_check_overdue: 'Kontrollmeldung überfällig',
    urgent_event: 'Dringendes Ereignis',
    round_overdue: 'Rundgang überfällig',
    checkpoints_missed: 'Kontrollpunkte versäumt',
  },
  siteState: {
    urgent: 'Dringend',
    behind: 'Verspätet',
    staffed: 'Bewacht',
    idle: 'Zurzeit keine Schicht',
  },
  overdueAlerts: 'Überfällig',
  openEvents: 'Offene Vorfälle',
  nothingOpen: 'Keine offenen Warnungen, Alarme oder Vorfälle',
  liveShifts: 'Laufende Schichten',
  noLiveShifts: 'Niemand ist im Dienst',
  noLiveShiftsHint: 'Eine Schicht erscheint hier, sobald die Wachperson sie beginnt.',
  openRoster: 'Dienstplan öffnen',
  roundProgress: 'Rundgang {{number}} von {{roundCount}} · {{scannedCount}}/{{checkpointCount}} · fällig {{time}}',
  roundComplete: 'Rundgang {{number}} von {{roundCount}} fertig',
  noRoute: 'Fester Posten ohne Route',
  lastSeen: 'Kontakt {{age}}',
  flaggedCount: '{{count}} auffällig',
  noAssignedSite:
    'Ihnen ist kein Objekt zugewiesen, daher erhalten Sie keine Warnungen. Wenden Sie sich an die Administration.',
  dueShifts: 'Anstehende Schichten',
  unassignedShifts: 'Unbesetzt, nächste 48 Std.',
  startsIn: 'In {{duration}}',
  overdueBy: '{{duration}} überfällig',
  mapTitle: 'Objekte und letzte Standorte',
  mapCapped: 'Die Karte zeigt zuerst Objekte und Wachpersonen mit Handlungsbedarf und lässt einige andere aus.',
  urgent: {
    more: '+{{count}} weitere',
    soundFailed: 'Der Alarmton konnte nicht abgespielt werden.',
    permissionReason: 'Erlauben Sie Benachrichtigungen, damit Sie SOS und Alarme auch in anderen Fenstern sehen.',
    allow: 'Erlauben',
    permissionDenied:
      'Dieser Browser blockiert Alarmbenachrichtigungen. Sie können sie in den Website-Einstellungen erlauben.',
  },
};
