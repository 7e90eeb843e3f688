export const users = {
  errors: {
    email_in_use: 'Someone already uses this email address.',
    client_required: 'Choose the client whose reports this person may read.',
  },
};
