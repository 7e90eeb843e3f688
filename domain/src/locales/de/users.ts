import type { users as english } from '../en/users.ts';

export const users: typeof english = {
  errors: {
    email_in_use: 'Diese E-Mail-Adresse wird bereits verwendet.',
    client_required: 'Wählen Sie den Kunden, dessen Berichte diese Person lesen darf.',
  },
};
