import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function submitCode({ email, code }) {
  await pressButton('Enter code');
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('E-mail'), email),
  );
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('6-digit code'), code),
  );
  await pressButton('Sign in');
}

export async function scanQr(payload) {
  await pressButton('Scan QR');
  const scanner = await screen.findByTestId('qr-scanner');
  await act(async () => fireEvent(scanner, 'scan', payload));
}

export async function openSettings() {
  fireEvent.press(await screen.findByRole('tab', { name: /Settings/ }));
}

export async function confirmSignOut() {
  await openSettings();
  await pressButton('Sign out');
  await pressButton(/Yes, sign out|Sign out anyway/);
  await screen.findByText('Scan QR');
}

/** Starts and ends on the activity list. */
export async function logFifteenMinutes(activity) {
  fireEvent.press(await screen.findByText(activity.title));
  await pressButton('Log time');
  await pressButton('+15 min');
  await pressButton('Save 15 min');
  await pressButton('Back');
}
