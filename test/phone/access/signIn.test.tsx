import { act, fireEvent, screen } from '@testing-library/react-native';
import { formatQrPayload } from '@waypost/domain';
import {
  createPhoneFixture,
  killAndRestartApp,
  renderApp,
} from '../support/renderApp';
import { pressButton, setOnline } from '../support/steps';
import { scanQr, submitCode } from './steps';

const EMPTY_LIST = 'No activities released to you yet.';

async function renderWelcome(serviceOptions = {}) {
  const fixture = createPhoneFixture(serviceOptions);
  await renderApp(fixture);
  return { ...fixture, credential: fixture.server.issueCode(fixture.worker) };
}

describe('code sign-in', () => {
  it('Acceptance check 1: Code sign-in', async () => {
    const { server, team, credential } = await renderWelcome();
    server.addActivity(team, { title: 'Test water quality' });
    await submitCode(credential);
    expect(await screen.findByText('Test water quality')).toBeOnTheScreen();
  });

  it('Acceptance check 2: Reused code', async () => {
    const { server, services, credential } = await renderWelcome();
    await server.fetch(
      new Request(`${server.url}/auth/code`, {
        method: 'POST',
        body: JSON.stringify(credential),
      }),
    );
    await submitCode(credential);
    expect(await screen.findByText(/invalid or expired/)).toBeOnTheScreen();
    expect(await services.secureStore.getValue('session')).toBeNull();
  });

  it('accepts Arabic-Indic digits', async () => {
    const { server, worker } = await renderWelcome();
    server.issueCode(worker, { code: '123456' });
    await submitCode({ email: worker.email, code: '١٢٣٤٥٦' });
    expect(await screen.findByText(EMPTY_LIST)).toBeOnTheScreen();
  });

  it('spends no try on an incomplete code', async () => {
    const { server, worker } = await renderWelcome();
    await submitCode({ email: worker.email, code: '123' });
    await screen.findByText('Enter all 6 digits.');
    expect(server.requestPaths).toEqual([]);
  });

  it('refuses an inactive user', async () => {
    const { server, worker, credential } = await renderWelcome();
    server.deactivateUser(worker);
    await submitCode(credential);
    expect(await screen.findByText(/Account not authorised/)).toBeOnTheScreen();
  });

  it('says that signing in needs a connection', async () => {
    const fixture = await renderWelcome();
    await setOnline(fixture, false);
    await submitCode(fixture.credential);
    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  });

  it('stays signed in after a restart', async () => {
    const fixture = await renderWelcome();
    await submitCode(fixture.credential);
    await screen.findByText(EMPTY_LIST);
    await killAndRestartApp(fixture);
    expect(await screen.findByText(EMPTY_LIST)).toBeOnTheScreen();
  });
});

describe('QR sign-in', () => {
  it('Acceptance check 3: QR without camera', async () => {
    const { services } = await renderWelcome();
    services.permissions.statuses.camera = 'denied';
    await pressButton('Scan QR');
    expect(
      await screen.findByText(/The camera is off for Waypost/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toBeOnTheScreen();
  });

  it('signs in with a code for the current server', async () => {
    const { credential } = await renderWelcome();
    await scanQr(credential.qrPayload);
    expect(await screen.findByText(EMPTY_LIST)).toBeOnTheScreen();
  });

  it('sends nothing to another server before the user confirms it', async () => {
    const { server, credential } = await renderWelcome({
      serverUrl: 'https://other.example.org',
    });
    await scanQr(credential.qrPayload);
    await screen.findByText('Connect to field.example.org?');
    expect(server.requestPaths).toEqual([]);
  });

  it('signs in on another server after confirmation', async () => {
    const { credential } = await renderWelcome({
      serverUrl: 'https://other.example.org',
    });
    await scanQr(credential.qrPayload);
    await pressButton('Use this server');
    expect(await screen.findByText(EMPTY_LIST)).toBeOnTheScreen();
  });

  it('refuses a plain HTTP server in a release build', async () => {
    await renderWelcome();
    await scanQr(
      formatQrPayload({
        serverUrl: 'http://field.example.org',
        qrToken: 'token',
      }),
    );
    expect(await screen.findByText(/must start with https/)).toBeOnTheScreen();
  });

  it('explains a QR code that is not ours', async () => {
    await renderWelcome();
    await scanQr('https://example.org/menu');
    expect(
      await screen.findByText('This is not a Waypost sign-in code.'),
    ).toBeOnTheScreen();
  });
});

describe('server address', () => {
  async function submitAddress(address) {
    await renderWelcome({ serverUrl: '' });
    await pressButton('Set your server');
    await act(async () =>
      fireEvent.changeText(screen.getByLabelText('Server address'), address),
    );
    await pressButton('Use this server');
  }

  it('accepts an address as pasted from a browser', async () => {
    await submitAddress(' https://Field.Example.org/monitor?page=2 ');
    expect(
      await screen.findByText(/Server: field.example.org/),
    ).toBeOnTheScreen();
  });

  it('refuses an address at which no server answers', async () => {
    await submitAddress('unknown.example.org');
    expect(
      await screen.findByText(/No Waypost server answered/),
    ).toBeOnTheScreen();
  });
});
