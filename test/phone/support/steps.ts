import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

function pressElement(element) {
  return act(async () => void fireEvent.press(element));
}

/** Waits until the control with that label, or else that text, is enabled. */
export async function pressButton(name) {
  const button = await waitFor(() => {
    const element = screen.queryByLabelText(name) ?? screen.queryByText(name);
    if (!element || element.props.accessibilityState?.disabled) {
      throw new Error(`No enabled control is named ${name}`);
    }
    return element;
  });
  await pressElement(button);
}

export async function pressText(text) {
  await pressElement(await screen.findByText(text));
}

export async function openTab(name) {
  await pressElement(await screen.findByRole('tab', { name }));
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Compares a count, because each failed attempt would otherwise serialise the element with its whole tree. */
export function waitUntilLabelAbsent(label) {
  return waitFor(() =>
    expect(screen.queryAllByLabelText(label).length).toBe(0),
  );
}

export function setOnline({ services }, isOnline) {
  return act(async () => services.network.setState({ isOnline }));
}

/** A return to the foreground starts a sync. */
export function returnToForeground({ services }) {
  return act(async () => void services.lifecycle.setForeground(true));
}

export function advanceClock({ services }, durationMs) {
  return act(async () => services.clock.advance(durationMs));
}

export function waitForRowCount(fixture, table, rowCount) {
  return waitFor(async () =>
    expect(await fixture.selectRows(`select * from ${table}`)).toHaveLength(
      rowCount,
    ),
  );
}
