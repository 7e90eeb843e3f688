import type { map as english } from '../en/map.ts';

export const map: typeof english = {
  title: 'Karte',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  attribution: 'Kartenquellen',
  wheelHint: 'Zum Zoomen Strg halten und scrollen',
  wheelHintMac: 'Zum Zoomen ⌘ halten und scrollen',
  touchHint: 'Bewegen Sie die Karte mit zwei Fingern',
  fit: 'Alle Markierungen anzeigen',
  cluster: 'Gruppe von {{count}}: {{labels}}',
  clusterTitle: 'An dieser Stelle',
  unavailable: 'Dieser Browser kann die Karte nicht anzeigen.',
  location: 'Standort',
  labelWithAccuracy: '{{label}} · auf {{accuracy, number}} m genau',
};
