import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createPhoneFixture,
  killAndRestartApp,
  renderSignedInApp,
} from '../support/renderApp';
import { openTab, pressButton } from '../support/steps';

async function chooseLanguage(name) {
  await openTab(/Settings/);
  await pressButton(/Language/);
  await act(async () => fireEvent.press(screen.getByRole('radio', { name })));
}

it('uses the organisation’s language when the device’s is not supported', async () => {
  const fixture = createPhoneFixture({ languageTags: ['sw-KE'] });
  fixture.server.store.organisation.defaultLocale = 'pt';
  await renderSignedInApp(fixture);
  expect(
    await screen.findByRole('tab', { name: /Definições/ }),
  ).toBeOnTheScreen();
});

it('keeps a chosen language after a restart', async () => {
  const fixture = createPhoneFixture();
  await renderSignedInApp(fixture);
  await chooseLanguage('Español');
  await killAndRestartApp(fixture);
  expect(await screen.findByRole('tab', { name: /Ajustes/ })).toBeOnTheScreen();
});

it('switches the layout direction for Arabic', async () => {
  const fixture = createPhoneFixture();
  const setDirection = jest.spyOn(
    fixture.services.language,
    'setLayoutRightToLeft',
  );
  await renderSignedInApp(fixture);
  await chooseLanguage('العربية');
  expect(setDirection).toHaveBeenLastCalledWith(true);
});
