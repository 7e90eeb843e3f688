import { expect } from '@playwright/test';
import { createAgency } from '../../server/test/support/agency.ts';
import { selectOption, signIn } from './support/actions.ts';
import { test } from './support/fixtures.ts';

test('a copy of a task opens beside the list once it is assigned', async ({ page, server }) => {
  const { supervisor, createTask } = await createAgency(server);
  const task = await createTask({ title: 'Lock gate 2' });
  await signIn(page, supervisor, `/tasks/${task.id}`);

  await page.getByRole('button', { name: 'Assign a copy' }).click();
  await selectOption(page, 'Guard', 'Gina Guard');
  await page.getByRole('button', { name: 'Assign task' }).click();

  await expect(page).not.toHaveURL(new RegExp(task.id));
  await expect(page.getByRole('button', { name: /Lock gate 2/ })).toHaveCount(2);
});

test('Enter sends a message and Shift+Enter adds a line', async ({ page, server }) => {
  const { supervisor, guard, shift } = await createAgency(server);
  await signIn(page, supervisor, `/messages/${shift.id}`);

  await page.getByLabel('Message', { exact: true }).fill('First line');
  await page.keyboard.press('Shift+Enter');
  await page.keyboard.type('Second line');
  await page.keyboard.press('Enter');

  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  expect((await guard.get('/messages')).items).toMatchObject([{ body: 'First line\nSecond line' }]);
});

test('leaving a thread with unsent text asks first', async ({ page, server }) => {
  const { supervisor, shift } = await createAgency(server);
  await signIn(page, supervisor, `/messages/${shift.id}`);
  await page.getByLabel('Message', { exact: true }).fill('Call me');

  await page.getByRole('button', { name: 'Open shift' }).click();

  await expect(page.getByText('Discard your changes?')).toBeVisible();
});
