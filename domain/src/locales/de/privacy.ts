import type { privacy as english } from '../en/privacy.ts';

export const privacy: typeof english = {
  retention: {
    title: 'Aufbewahrungsfristen',
    notChosen: 'Bis Sie speichern, wird nichts gelöscht. Die Fristen unten sind unser Vorschlag.',
    schedule: 'Ältere Daten werden einmal täglich endgültig entfernt. Bereits geteilte Berichte ändern sich nicht.',
    coordinateMonths: 'Standorte',
    visitorNameMonths: 'Besuchernamen',
    eventMonths: 'Ereignisse, Fotos und Nachrichten',
    hint: {
      coordinateMonths:
        'Wo Wachpersonen beim Scannen oder Melden waren. Ergebnisse, Entfernungen und Auffälligkeiten bleiben.',
      visitorNameMonths: 'Name, Notizen und Fotos eines Besuchs. Die Zeiten bleiben.',
      eventMonths: 'Vorfälle, Alarme, Interventionen und Besuche. Neue Berichte führen sie nicht mehr auf.',
    },
    unlimited: 'Unbegrenzt aufbewahren',
    months_one: '{{count}} Monat',
    months_other: '{{count}} Monate',
    save: 'Fristen speichern',
    confirmTitle: 'Kürzere Fristen anwenden?',
    confirm: 'Fristen anwenden',
    removesNothing:
      'Noch ist nichts alt genug, um entfernt zu werden. Künftig werden Daten endgültig entfernt, sobald sie dieses Alter erreichen.',
    removes: 'Innerhalb eines Tages wird endgültig entfernt:',
    shiftCount_one: 'die Standorte aus {{count, number}} Schicht',
    shiftCount_other: 'die Standorte aus {{count, number}} Schichten',
    visitCount_one: 'der Besuchername aus {{count, number}} Besuch',
    visitCount_other: 'die Besuchernamen aus {{count, number}} Besuchen',
    eventCount_one: '{{count, number}} Ereignis',
    eventCount_other: '{{count, number}} Ereignisse',
    photoCount_one: '{{count, number}} Foto',
    photoCount_other: '{{count, number}} Fotos',
    messageCount_one: '{{count, number}} Nachricht',
    messageCount_other: '{{count, number}} Nachrichten',
  },
  subject: {
    title: 'Daten einer Person exportieren oder löschen',
    hint: 'Suchen Sie nach einer aktuellen oder ehemaligen Person Ihrer Organisation oder nach einem Besucher.',
    visitor: 'Besucher',
    visitorHint: 'Das umfasst jeden Besuch unter diesem Namen, auch den einer anderen Person gleichen Namens.',
    chooseAnother: 'Andere Person wählen',
    export: 'Daten exportieren',
    exportFileName: 'Personenbezogene Daten',
    erase: 'Daten löschen',
    deactivateFirst: 'Diese Person kann sich noch anmelden. Deaktivieren Sie sie, bevor Sie ihre Daten löschen.',
    openUser: 'In Personen & Rollen öffnen',
    effect: {
      user: 'Beim Löschen wird der Name ersetzt, E-Mail-Adresse und Telefonnummer werden entfernt: in allen Einträgen und im Protokoll. Schichten und Scans bleiben ohne Namen erhalten, damit die Ergebnisse stimmen.',
      visitor:
        'Beim Löschen werden der Name aus allen Einträgen sowie die Notizen und Fotos der Besuche entfernt. Die Besuchszeiten bleiben, damit die Zahlen stimmen.',
    },
    limits:
      'In frei eingegebenem Text wird nur der vollständige Name gefunden. Ein einzelner Vor- oder Spitzname bleibt stehen, ebenso Fotos von Vorfällen.',
    noShares:
      'Diese Person wurde in keinem Bericht gefunden, den Kunden noch öffnen können. Früher heruntergeladene Dateien lassen sich nicht ändern.',
    shares_one:
      'Dieser geteilte Bericht kann die Person nennen und bleibt unverändert. Widerrufen Sie ihn, wenn der Kunde ihn nicht mehr sehen soll. Bereits heruntergeladene Dateien lassen sich nicht ändern.',
    shares_other:
      'Diese {{count}} geteilten Berichte können die Person nennen und bleiben unverändert. Widerrufen Sie sie, wenn der Kunde sie nicht mehr sehen soll. Bereits heruntergeladene Dateien lassen sich nicht ändern.',
    eraseTitle: 'Daten von {{name}} löschen?',
    eraseMessage: 'Das lässt sich nicht rückgängig machen. Bereits geteilte Berichte behalten den Namen.',
    eraseConfirm: 'Endgültig löschen',
    erased: 'Die Daten der Person sind gelöscht.',
  },
  erasedUser: 'Gelöschte Person {{number}}',
  notice: {
    title: 'Was diese App aufzeichnet',
    records: 'Ihre Schichten, Scans, Meldungen, Fotos, Aufgaben und Nachrichten werden mit Uhrzeit gespeichert.',
    location:
      'Ihr Standort wird nur im Moment einer solchen Aktion, einer Kontrollmeldung oder eines SOS gespeichert. Nie dazwischen und nie im Hintergrund.',
    readers:
      'Einsatzleitung und Administration von {{organisation}} sehen diese Daten. Kunden erhalten Berichte, die Sie nur nennen, wenn der Absender es so wählt. Eine Kopie Ihrer Daten und die Aufbewahrungsfristen erhalten Sie von Ihrer Administration.',
    dismiss: 'Verstanden',
  },
  errors: {
    invalid_retention_period: 'Wählen Sie 1 bis 120 Monate.',
    user_still_active: 'Diese Person kann sich noch anmelden. Deaktivieren Sie sie zuerst.',
  },
};
