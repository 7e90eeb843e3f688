import type { records as english } from '../en/records.ts';

export const records: typeof english = {
  timezone: 'Zeitzone',
  latitude: 'Breitengrad',
  longitude: 'Längengrad',
  noSites: 'Noch keine Objekte',
  addFirstSite: 'Erstes Objekt anlegen',
  errors: {
    invalid_timezone: 'Wählen Sie eine Zeitzone wie Europe/Berlin.',
    invalid_percent: 'Geben Sie eine ganze Zahl von 0 bis 100 ein.',
    invalid_welfare_interval: 'Geben Sie 5 bis 480 Minuten ein.',
    too_many_contacts: 'Ein Objekt hat höchstens 20 Kontakte.',
    invalid_nfc_uid: 'Eine NFC-Nummer besteht aus 4 bis 10 Paaren aus 0–9 und A–F.',
    qr_value_length: 'Ein QR-Code enthält 1 bis 500 Zeichen.',
    invalid_tolerance: 'Geben Sie 1 bis 10.000 Meter ein.',
    tag_required: 'Ein Kontrollpunkt braucht einen NFC-Tag oder einen QR-Code.',
    duplicate_tag: 'Ein anderer Kontrollpunkt verwendet diesen Tag bereits.',
    incomplete_coordinates: 'Geben Sie Breiten- und Längengrad an oder keines von beiden.',
    site_immutable: 'Das kann nicht in ein anderes Objekt verschoben werden.',
    site_archived: 'Das Objekt ist archiviert. Stellen Sie zuerst das Objekt wieder her.',
    random_nfc_uid:
      'Dieser Tag meldet jedes Mal eine andere Nummer, wie Telefone und Ausweise. Verwenden Sie einen Kontroll-Tag.',
    checkpoint_on_route: 'Dieser Kontrollpunkt gehört zur Route „{{routeName}}“. Entfernen Sie ihn zuerst dort.',
    route_checkpoint_archived:
      'Ein Kontrollpunkt dieser Route ist archiviert. Entfernen Sie ihn oder stellen Sie ihn wieder her.',
    other_site: 'Das gehört zu einem anderen Objekt.',
    route_checkpoint_count: 'Eine Route hat 1 bis 100 Kontrollpunkte.',
    route_checkpoint_repeated: 'Ein Kontrollpunkt kann nur einmal auf einer Route stehen.',
    invalid_round_duration: 'Geben Sie 1 bis 960 Minuten ein.',
    invalid_repeat_interval: 'Geben Sie 15 bis 960 Minuten ein, mindestens aber die Dauer eines Rundgangs.',
  },
};
