import type { media as english } from '../en/media.ts';

export const media: typeof english = {
  photo: 'Foto',
  photoNumber: 'Foto {{number}}',
  photoOf: 'Foto {{number}} von {{total}}',
  photoCount: '{{count}} von {{max}}',
  addPhoto: 'Foto hinzufügen',
  takePhoto: 'Foto aufnehmen',
  removePhoto: 'Foto entfernen',
  previous: 'Voriges Foto',
  next: 'Nächstes Foto',
  uploading: 'Wird noch übertragen',
  rejectedHint: 'Der Eintrag wurde gesendet, aber dieses Foto liegt nur auf diesem Telefon.',
  removeTitle: 'Dieses Foto löschen?',
  removeMessage: 'Die Leitstelle hat keine Kopie davon.',
  errors: {
    invalid_media_key: 'Dieser Dateiname ist nicht zulässig.',
    invalid_image: 'Die Datei ist kein lesbares JPEG-, PNG- oder WebP-Bild.',
    photo_too_large: 'Ein Foto darf höchstens 2 MB und 25 Megapixel haben.',
    photo_conflict: 'An dieser Stelle ist bereits ein anderes Foto gespeichert.',
    photo_missing: 'Das Foto ist nicht mehr auf diesem Telefon.',
    photo_capture_failed: 'Das Foto konnte nicht aufgenommen werden. Versuchen Sie es erneut.',
  },
};
