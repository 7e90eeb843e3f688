import type { users as english } from '../en/users.ts';

export const users: typeof english = {
  errors: {
    email_in_use: 'Diese E-Mail-Adresse wird bereits verwendet.',
    email_fixed: 'Die E-Mail-Adresse lässt sich nicht mehr ändern, sobald die Einladung angenommen wurde.',
    last_admin: 'Die Organisation braucht einen aktiven Administrator. Ernennen Sie zuerst eine andere Person.',
    user_in_use: 'Schichten oder andere Einträge verweisen auf diese Person. Sie kann daher nur deaktiviert werden.',
    invitation_not_open: 'Erneut einladen lassen sich nur aktive Personen, die noch kein Passwort festgelegt haben.',
    language_not_enabled: 'Ihre Organisation verwendet diese Sprache nicht.',
    client_required: 'Wählen Sie den Kunden, dessen Berichte diese Person lesen darf.',
  },
};
