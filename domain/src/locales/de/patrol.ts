import type { patrol as english } from '../en/patrol.ts';

export const patrol: typeof english = {
  shiftStatus: {
    planned: 'Geplant',
    active: 'Im Dienst',
    ended: 'Beendet',
    missed: 'Versäumt',
    cancelled: 'Abgesagt',
  },
  checkpointState: {
    pending: 'Offen',
    passed: 'Erfasst',
    late: 'Verspätet',
    missed: 'Versäumt',
  },
  method: {
    nfc: 'NFC-Tag',
    qr: 'QR-Code',
    manual: 'Manuell',
  },
  passFlag: {
    outside_shift: 'Außerhalb der Schicht',
  },
  passFlagExplanation: {
    off_location: '{{distance, number}} m von {{checkpoint}} entfernt gescannt (erlaubt: {{tolerance, number}} m)',
    no_location: 'Das Telefon hatte beim Scan von {{checkpoint}} keinen Standort',
    mock_location: 'Das Telefon meldete bei {{checkpoint}} einen simulierten Standort',
    manual: '{{checkpoint}} wurde manuell bestätigt: {{reason}}',
    clock_skew: 'Die Uhr des Telefons ging bei {{checkpoint}} mehr als 5 Minuten falsch',
    outside_shift: '{{checkpoint}} wurde außerhalb der Schicht gescannt und zählt nicht',
  },
  shiftFlag: {
    late_start: 'Mehr als eine Stunde zu spät begonnen',
    schedule_changed: 'Begonnen, bevor die Wachperson von einer Planänderung erfuhr',
    auto_ended: 'Automatisch beendet; die Stunden sind unbestätigt',
    corrected: 'Zeiten von der Einsatzleitung korrigiert',
    clock_skew: 'Die Uhr des Telefons ging mehr als 5 Minuten falsch',
  },
  roundDue: 'Rundgang {{number}} von {{count}} · fällig {{time}}',
  operations: {
    startShift: 'Schichtbeginn',
    endShift: 'Schichtende',
    createPass: 'Kontrollpunkt-Scan',
  },
  errors: {
    already_synced: 'Das wurde bereits gesendet.',
    id_conflict: 'Unter derselben Nummer wurde bereits ein anderer Eintrag gesendet.',
    unknown_operation: 'Der Server kennt diese Art von Eintrag nicht.',
    too_many_operations: 'Es können höchstens 500 Einträge auf einmal gesendet werden.',
    start_outside_window:
      'Eine Schicht lässt sich frühestens 30 Minuten vor der geplanten Zeit und nur bis zu ihrem Ende beginnen.',
    shift_not_started: 'Die Schicht wurde nicht begonnen.',
    unknown_route_version: 'Der Server kennt diese Version der Route nicht.',
    checkpoint_not_on_route: 'Der Kontrollpunkt liegt nicht auf der Route dieser Schicht.',
    manual_pass_not_allowed: 'In diesem Objekt ist manuelles Bestätigen nicht erlaubt.',
  },
};
