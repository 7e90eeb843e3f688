import type { inventory as english } from '../en/inventory.ts';

export const inventory: typeof english = {
  asset: {
    title: 'Gegenstand',
    empty: 'Noch kein Inventar',
    emptyHint: 'Behalten Sie Funkgeräte, Schlüssel, Lampen und Fahrzeuge jedes Objekts im Blick.',
    addFirst: 'Ersten Gegenstand anlegen',
    serial: 'Seriennummer',
    condition: 'Zustand',
    conditionHint: 'Zum Beispiel „Gut“ oder „Akku schwach“.',
  },
  chip: {
    title: 'Zugangschip',
    empty: 'Noch keine Zugangschips',
    emptyHint: 'Halten Sie fest, wer welchen Chip hat und welche Objekte er öffnet.',
    addFirst: 'Ersten Zugangschip anlegen',
    code: 'Code',
    codeHint: 'Die Nummer, die auf dem Chip steht.',
    holder: 'Ausgegeben an',
    noHolder: 'Nicht ausgegeben',
    statusHint:
      'Das ist nur ein Nachweis. Sperren Sie einen verlorenen oder entzogenen Chip auch in der Schließanlage.',
    status: {
      active: 'Aktiv',
      lost: 'Verloren',
      revoked: 'Entzogen',
    },
  },
  errors: {
    serial_length: 'Eine Seriennummer hat höchstens 80 Zeichen.',
    chip_code_length: 'Geben Sie einen Code mit 1 bis 80 Zeichen ein.',
    duplicate_chip_code: 'Ein anderer Zugangschip hat bereits diesen Code.',
  },
};
