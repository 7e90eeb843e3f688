export const users = {
  errors: {
    email_in_use: 'Someone already uses this email address.',
    email_fixed: 'The email address cannot be changed once the invitation has been accepted.',
    last_admin: 'The organisation needs one active administrator. Make someone else an administrator first.',
    user_in_use: 'Shifts or other records refer to this person, so they can only be deactivated.',
    invitation_not_open: 'Only an active person who has not set a password yet can be invited again.',
    language_not_enabled: 'Your organisation does not use this language.',
    client_required: 'Choose the client whose reports this person may read.',
  },
};
