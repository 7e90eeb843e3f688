import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { PASSWORD } from '../../server/test/support/api-client.ts';
import { fillField, pressButton } from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { createPhone, launchApp } from './support/phone.tsx';

const backend = setUpBackend();

async function submitSignIn({ user }, { phone = createPhone(backend), password = PASSWORD } = {}) {
  await launchApp(phone);
  await fillField('Email', user.email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

test.each([
  ['guard', 'Shift'],
  ['supervisor', 'Dashboard'],
  ['client', 'Shared reports'],
])('after sign-in, a %s is redirected to %s', async (role, tabName) => {
  const { admin, client } = await backend.createAgency(backend.server);

  await submitSignIn(
    await backend.createUser(backend.server, admin, { role, clientId: role === 'client' ? client.id : null }),
  );

  expect(await screen.findByRole('tab', { name: tabName, selected: true })).toBeOnTheScreen();
});

test('a wrong password is explained', async () => {
  await submitSignIn(await backend.createAdmin(backend.server), { password: 'wrong password' });

  expect(await screen.findByText('The email or the password is wrong.')).toBeOnTheScreen();
});

test('Show password unmasks the password', async () => {
  await launchApp(createPhone(backend));
  expect(await screen.findByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('without a connection, sign-in is unavailable', async () => {
  const phone = createPhone(backend);
  phone.network.goOffline();

  await submitSignIn(await backend.createAdmin(backend.server), { phone });

  expect(await screen.findByText('Sign-in unavailable, retry')).toBeOnTheScreen();
});

test('an account without a profile is told to ask for access', async () => {
  const admin = await backend.createAdmin(backend.server);
  const formerGuard = await backend.createUser(backend.server, admin);
  await admin.delete(`/users/${formerGuard.user.id}`);

  await submitSignIn(formerGuard);

  expect(await screen.findByText('Ask your administrator for access')).toBeOnTheScreen();
});

test('acceptance 8: a guard has no access to Records, and no tab leads there', async () => {
  const { guard } = await backend.createAgency(backend.server);
  await launchApp(createPhone(backend), { signedInAs: guard, url: '/sites' });
  await screen.findByText('You have no access to this page');

  await pressButton('Go to the start page');

  const tabs = await screen.findAllByRole('tab');
  expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual(['Shift', 'Tasks', 'Messages', 'Settings']);
});

async function waitForMail(email) {
  const findMail = () => backend.server.mails.find(({ to }) => to === email);
  await waitFor(() => expect(findMail()).toBeDefined());
  return findMail();
}

async function inviteGuard() {
  const admin = await backend.createAdmin(backend.server);
  const user = await admin.post('/users', { email: backend.generateEmail(), name: 'Nina New', role: 'guard' });
  const [url] = (await waitForMail(user.email)).text.match(/\/set-password\S+/);
  return { user, url };
}

test('a password that was set from an invitation link signs in', async () => {
  const { user, url } = await inviteGuard();
  await launchApp(createPhone(backend), { url });

  await fillField('New password', PASSWORD);
  await pressButton('Set password');
  await screen.findByText('Your password is set. Sign in with it.');
  await submitSignIn({ user });

  expect(await screen.findByText('No shifts in the next 7 days')).toBeOnTheScreen();
});

test('the screen of a used invitation link leads to sign-in', async () => {
  await launchApp(createPhone(backend), { url: '/set-password?code=used' });

  await pressButton('Back to sign-in');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a new link works while the screen of an expired link is still open', async () => {
  const { url } = await inviteGuard();
  await launchApp(createPhone(backend), { url: '/set-password?code=expired' });
  await screen.findByLabelText('New password');

  await act(() => router.navigate(url));
  await fillField('New password', PASSWORD);
  await pressButton('Set password');

  expect(await screen.findByText('Your password is set. Sign in with it.')).toBeOnTheScreen();
});

test.each(['signed in', 'signed out'])(
  'after a link has set a password while %s, no screen is left below sign-in',
  async (state) => {
    const { guard } = await backend.createAgency(backend.server);
    const { url } = await inviteGuard();
    await launchApp(createPhone(backend), { signedInAs: state === 'signed in' ? guard : undefined });
    await screen.findByRole('button', { name: /^(Start shift|Sign in)$/ });
    await act(() => router.navigate(url));

    await fillField('New password', PASSWORD);
    await pressButton('Set password');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(router.canGoBack()).toBe(false);
  },
);

test('a forgotten password is answered with a reset email', async () => {
  const { user } = await backend.createAdmin(backend.server);
  await launchApp(createPhone(backend));
  await pressButton('Forgot your password?');
  await screen.findByText('Reset your password');

  await fillField('Email', user.email);
  await pressButton('Send link');

  expect((await waitForMail(user.email)).subject).toBe('Reset your password');
});

test('a failed reset request removes the confirmation of an earlier one', async () => {
  const phone = createPhone(backend);
  await launchApp(phone, { url: '/reset-password' });
  await fillField('Email', 'mistyped@example.com');
  await pressButton('Send link');
  await screen.findByText(/a link is on its way/);
  phone.network.goOffline();

  await fillField('Email', 'corrected@example.com');
  await pressButton('Send link');

  await screen.findByText(/^The server cannot be reached/);
  expect(screen.queryByText(/a link is on its way/)).not.toBeOnTheScreen();
});
