import type { handling as english } from '../en/handling.ts';

export const handling: typeof english = {
  acknowledge: 'Bestätigen',
  phone: 'Telefon',
  callGuard: 'Anrufen',
  openShift: 'Schicht öffnen',
  conflict: {
    alert_already_acknowledged: '{{name}} hat diese Warnung bereits bestätigt.',
    alert_already_resolved: '{{name}} hat diese Warnung bereits erledigt.',
    event_already_acknowledged: '{{name}} hat dieses Ereignis bereits bestätigt.',
    event_already_closed: '{{name}} hat dieses Ereignis bereits abgeschlossen.',
  },
};
