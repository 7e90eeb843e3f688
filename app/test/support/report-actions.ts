import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from './actions.ts';

export async function takePhoto() {
  await pressButton('Add photo');
  await pressButton('Take photo');
  await waitFor(() => expect(screen.queryByText('Take photo')).not.toBeOnTheScreen());
}

/** From Shift Home, opens the report form and fills in a severity 3 break-in. */
export async function draftIncident(text = 'Fence cut') {
  await pressButton('Report incident');
  await pressButton('Break-in', 'radio');
  await pressButton('3 · Urgent', 'radio');
  await fillField('What happened?', text);
}

export async function sendReport() {
  await pressButton('Send report');
  await screen.findByText('Your reports');
}
