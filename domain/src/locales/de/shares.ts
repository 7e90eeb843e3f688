import type { shares as english } from '../en/shares.ts';

export const shares: typeof english = {
  shareWithClient: 'Mit Kunden teilen',
  sharedReport: 'Geteilter Bericht',
  includeGuardNames: 'Namen der Wachpersonen nennen',
  includeGuardNamesHint: 'Namen, die in einem Text stehen, bleiben dort erhalten. Prüfen Sie die Vorschau.',
  fileLanguage: 'Sprache der Dateien',
  preview: 'Vorschau',
  previewPdf: 'PDF-Vorschau',
  previewHint: 'So sieht der Kunde den Bericht. Einträge, die nach dem Teilen eintreffen, ändern ihn nicht.',
  chooseClient: 'Wählen Sie einen Kunden und mindestens eines seiner Objekte, um die Vorschau zu sehen.',
  noClient: 'Noch kein Objekt hat einen Kunden',
  noClientHint:
    'Ein Bericht wird mit dem Kunden eines Objekts geteilt. Die Administration kann ihn unter „Objekte“ festlegen.',
  openSites: 'Objekte öffnen',
  shareNow: 'Jetzt teilen',
  shared_one: 'Geteilt. {{count}} Person erhält eine E-Mail.',
  shared_other: 'Geteilt. {{count}} Personen erhalten eine E-Mail.',
  sharedWithoutViewers: 'Geteilt, aber dieser Kunde hat noch keinen Zugang. Die Administration kann jemanden einladen.',
  issued: 'Ausgestellt',
  issuedBy: 'Ausgestellt von {{organisation}} am {{time}}. Spätere Einträge ändern den Bericht nicht.',
  noShares: 'Es wurden noch keine Berichte geteilt',
  noSharesClientHint: 'Sie erhalten eine E-Mail, sobald ein Bericht mit Ihnen geteilt wird.',
  noSharesStaffHint: 'Öffnen Sie einen Bericht und wählen Sie „Mit Kunden teilen“.',
  openReports: 'Berichte öffnen',
  unavailable: 'Dieser Bericht ist nicht verfügbar',
  unavailableHint: 'Er wurde widerrufen oder nicht mit Ihnen geteilt.',
  revoke: 'Widerrufen',
  revokeTitle: 'Diesen Bericht widerrufen?',
  revokeMessage:
    '{{client}} kann ihn nicht mehr öffnen, und heruntergeladene Kopien gelten bei der Prüfung als widerrufen.',
  revokeNow: 'Bericht widerrufen',
  revoked: 'Bericht widerrufen',
  email: {
    subject: '{{organisation}} hat einen Bericht geteilt: {{report}}, {{period}}',
    text: 'Guten Tag {{name}},\n\n{{organisation}} hat einen Bericht mit Ihnen geteilt.\n\n{{report}}\n{{sites}}\n{{period}}\n\nMelden Sie sich an, um ihn zu lesen und herunterzuladen:\n{{url}}\n',
  },
  verify: {
    title: 'Bericht prüfen',
    pdfTitle: 'Echtheit dieses Berichts prüfen',
    pdfHint:
      'Öffnen Sie den Link oder scannen Sie den Code und wählen Sie diese PDF-Datei. Die Seite zeigt, ob sie genau der ausgestellten Fassung entspricht. Sie brauchen kein Konto.',
    hint: 'Wählen Sie die PDF-Datei, die Sie erhalten haben. Sie wird mit dem ausgestellten Bericht verglichen und nicht gespeichert.',
    chooseFile: 'PDF-Datei wählen',
    authentic: 'Echt: Diese Datei ist genau der Bericht, der am {{time}} ausgestellt wurde.',
    altered:
      'Verändert: Diese Datei weicht von dem Bericht ab, der am {{time}} ausgestellt wurde. Bitten Sie den Absender um das Original.',
    revoked: 'Widerrufen: Dieser Bericht wurde am {{time}} ausgestellt und später vom Absender zurückgezogen.',
    unknown:
      'Nicht erkannt: Diese Datei wurde verändert oder nicht hier ausgestellt. Bitten Sie den Absender um das Original.',
  },
  errors: {
    share_site_required: 'Wählen Sie mindestens ein Objekt.',
    share_site_of_other_client: 'Ein geteilter Bericht darf nur Objekte dieses Kunden enthalten.',
    verified_file_too_large: 'Die Datei ist größer als 50 MB und daher kein ausgestellter Bericht.',
  },
};
