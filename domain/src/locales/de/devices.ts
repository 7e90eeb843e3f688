import type { devices as english } from '../en/devices.ts';

export const devices: typeof english = {
  device: 'Gerät',
  platform: 'Typ',
  platforms: { android: 'Android', ios: 'iPhone oder iPad', other: 'Sonstiges' },
  assignedTo: 'Genutzt von',
  nobody: 'Niemand',
  notifications: 'Benachrichtigungen',
  notificationsOn: 'An',
  notificationsOff: 'Aus',
  notificationsOffHint:
    'Ein Telefon erhält Benachrichtigungen, solange jemand darauf angemeldet ist und sie erlaubt hat.',
  empty: 'Noch keine Geräte',
  emptyHint:
    'Ein Telefon trägt sich selbst ein, wenn sich jemand anmeldet und Benachrichtigungen erlaubt. Sie können es auch manuell anlegen.',
  addFirst: 'Erstes Gerät anlegen',
  notificationsOnHint:
    'Wenn Sie dieses Gerät löschen, erhält es bis zum nächsten Start der App keine Benachrichtigungen. Um ein verlorenes Telefon zu sperren, deaktivieren Sie die Person.',
  push: {
    guardReason:
      'Erlauben Sie Benachrichtigungen, damit Aufgaben, Nachrichten und Erinnerungen Sie auch bei gesperrtem Telefon erreichen.',
    controlReason:
      'Erlauben Sie Benachrichtigungen, um auch bei geschlossener App von Alarmen und dringenden Vorfällen zu erfahren.',
    allow: 'Benachrichtigungen erlauben',
    urgentChannel: 'Alarme und Notfälle',
    updatesChannel: 'Aufgaben, Nachrichten und Schichten',
  },
  errors: {
    device_in_use:
      'Auf diesem Gerät ist jemand angemeldet. Es geht an die nächste Person über, die sich darauf anmeldet.',
  },
};
