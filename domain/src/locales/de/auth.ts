import type { auth as english } from '../en/auth.ts';

export const auth: typeof english = {
  signIn: 'Anmelden',
  signOut: 'Abmelden',
  tagline: 'Jeder Kontrollpunkt belegt, mit oder ohne Empfang.',
  email: 'E-Mail',
  password: 'Passwort',
  showPassword: 'Passwort anzeigen',
  hidePassword: 'Passwort verbergen',
  newPassword: 'Neues Passwort',
  passwordHint: 'Mindestens 10 Zeichen.',
  forgotPassword: 'Passwort vergessen?',
  resetTitle: 'Passwort zurücksetzen',
  sendLink: 'Link senden',
  resetSent: 'Falls es zu dieser Adresse ein Konto gibt, ist ein Link unterwegs. Er gilt eine Stunde.',
  backToSignIn: 'Zurück zur Anmeldung',
  setPassword: 'Passwort festlegen',
  passwordSet: 'Ihr Passwort ist festgelegt. Melden Sie sich damit an.',
  noOrganisation: 'Bitten Sie Ihre Administration um Zugang',
  sessionEnded:
    'Sie wurden abgemeldet. Noch nicht gesendete Einträge bleiben bis zu Ihrer nächsten Anmeldung auf diesem Gerät.',
  invitationEmail: {
    subject: 'Ihre Einladung zu {{organisation}}',
    text: 'Guten Tag {{name}},\n\n{{organisation}} hat Sie zu Patrol eingeladen. Legen Sie hier Ihr Passwort fest:\n\n{{url}}\n\nDer Link gilt 3 Tage und lässt sich nur einmal verwenden.',
  },
  resetEmail: {
    subject: 'Passwort zurücksetzen',
    text: 'Guten Tag {{name}},\n\nlegen Sie hier ein neues Passwort für {{organisation}} fest:\n\n{{url}}\n\nDer Link gilt eine Stunde und lässt sich nur einmal verwenden. Falls Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail.',
  },
  requestNewLink: 'Neuen Link anfordern',
  errors: {
    sign_in_unavailable: 'Anmeldung nicht möglich, bitte erneut versuchen',
    invalid_credentials: 'E-Mail oder Passwort ist falsch.',
    user_deactivated: 'Ihr Konto ist deaktiviert. Wenden Sie sich an Ihre Administration.',
    too_many_attempts: 'Zu viele Versuche. Warten Sie 15 Minuten und versuchen Sie es erneut.',
    password_length: 'Geben Sie 10 bis 200 Zeichen ein.',
    invalid_code: 'Dieser Link ist abgelaufen oder wurde bereits verwendet. Fordern Sie einen neuen an.',
  },
};
