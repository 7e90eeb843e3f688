import type { settings as english } from '../en/settings.ts';

export const settings: typeof english = {
  organisationName: 'Name der Organisation',
  organisationNameHint: 'Er erscheint in Einladungen und auf Berichten.',
  languages: 'Sprachen',
  languagesHint: 'Zwischen diesen Sprachen wählt jede Person in den Einstellungen.',
  defaultLanguage: 'Standardsprache',
  defaultLanguageHint: 'Für neue Personen und für alle, deren Sprache Sie entfernen.',
  modules: 'Module',
  modulesHint:
    'Ein ausgeschaltetes Modul verschwindet für alle. Seine Einträge bleiben erhalten, und Telefone senden weiterhin, was bereits erfasst war.',
  module: {
    visitors: 'Besucher',
    tasks: 'Aufgaben',
    messages: 'Nachrichten',
    assets: 'Inventar',
    accessChips: 'Zugangschips',
  },
  moduleHint: {
    visitors: 'Wachpersonen tragen Besucher ein und aus.',
    tasks: 'Die Einsatzleitung vergibt Aufgaben.',
    messages: 'Wachpersonen und Leitstelle schreiben einander.',
    assets: 'Eine Liste der Ausrüstung in jedem Objekt.',
    accessChips: 'Wer welchen Chip hat und für welche Objekte.',
  },
  eventCategories: 'Ereigniskategorien',
  eventCategoriesHint: 'Diese Kategorien stehen beim Melden zur Wahl. Frühere Ereignisse behalten ihre Kategorie.',
  newCategory: 'Neue Kategorie',
  addCategory: 'Kategorie hinzufügen',
  setup: {
    title: 'Organisation einrichten',
    progress: '{{done}} von {{total}} erledigt',
    step: {
      site: 'Objekt anlegen',
      checkpoints: 'Kontrollpunkte anlegen',
      route: 'Route erstellen',
      guard: 'Wachperson einladen',
      shift: 'Schicht planen',
      retention: 'Aufbewahrungsfristen wählen',
    },
    hint: {
      site: 'Ein Ort, den Sie bewachen.',
      checkpoints: 'Die NFC-Tags oder QR-Codes, die gescannt werden.',
      route: 'Die Kontrollpunkte eines Rundgangs und die Zeit dafür.',
      guard: 'Die Person erhält eine E-Mail und meldet sich in der App an.',
      shift: 'Wer wann welche Route geht.',
      retention: 'Bis dahin wird nichts gelöscht. Wir empfehlen 12 Monate für Standorte und Besuchernamen.',
    },
    import: 'Aus einer Tabelle importieren',
  },
  errors: {
    language_required: 'Wählen Sie mindestens eine Sprache.',
    category_count: 'Es muss 1 bis 30 Kategorien geben.',
  },
};
