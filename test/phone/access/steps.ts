import { act, fireEvent, screen } from '@testing-library/react-native';
import { openTab, pressButton, pressText, typeText } from '../support/steps';

export async function submitCode({ email, code }) {
  await pressButton('Enter code');
  await typeText('E-mail', email);
  await typeText('6-digit code', code);
  await pressButton('Sign in');
}

export async function scanQr(payload) {
  await pressButton('Scan QR');
  const scanner = await screen.findByTestId('qr-scanner');
  await act(async () => fireEvent(scanner, 'scan', payload));
}

export async function confirmSignOut() {
  await openTab(/Settings/);
  await pressButton('Sign out');
  await pressButton(/Yes, sign out|Sign out anyway/);
  await screen.findByText('Scan QR');
}

/** Starts and ends on the activity list. */
export async function logFifteenMinutes(activity) {
  await pressText(activity.title);
  await pressButton('Log time');
  await pressButton('+15 min');
  await pressButton('Save 15 min');
  await pressButton('Back');
}
