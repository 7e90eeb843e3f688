import { screen } from '@testing-library/react-native';
import type { ApiClient } from '../../../server/test/support/api-client.ts';
import { pressButton } from './actions.ts';
import type { Backend } from './backend.ts';
import { createPhone, launchApp } from './phone.tsx';

/** Opens `url` on a new phone, on which `user` is signed in. */
export async function launchAppAs(backend: Backend, user: ApiClient, url: string) {
  const phone = createPhone(backend);
  await launchApp(phone, { signedInAs: user, url });
  return phone;
}

/** A new agency whose admin or supervisor has `url` open. */
export async function launchPortal(backend: Backend, role: 'admin' | 'supervisor', url: string) {
  const agency = await backend.createAgency(backend.server);
  const phone = await launchAppAs(backend, agency[role], url);
  return { ...agency, phone };
}

export async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Saved');
}
