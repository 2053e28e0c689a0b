import { LOCALE_NAMES } from '@waypost/domain';
import { useState } from 'react';
import { createRoot } from 'react-dom/client';
import { DEMO_LEADER, DEMO_WORKER } from '../demo/people';
import { issueDemoCode } from './issueDemoCode';
import { getSwitch, setSwitch, type SwitchName } from './switches';

const PERMISSION_OPTIONS = {
  granted: 'Granted',
  denied: 'Denied',
  blocked: 'Blocked',
};

interface ChoiceProps {
  label: string;
  options: Record<string, string>;
  defaultValue: string;
  onChange: (value: string) => void;
}

function Choice({ label, options, defaultValue, onChange }: ChoiceProps) {
  return (
    <label>
      {label}
      <select
        defaultValue={defaultValue}
        onChange={event => onChange(event.target.value)}
      >
        {Object.entries(options).map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

function bindSwitch(name: SwitchName) {
  return {
    defaultValue: getSwitch(name),
    onChange: (value: string) => setSwitch(name, value),
  };
}

function Panel() {
  const [startCount, setStartCount] = useState(0);
  const [colorScheme, setColorScheme] = useState('light');
  const [message, setMessage] = useState(
    'Type the code into the app, or tap Scan QR.',
  );

  function restartApp() {
    setStartCount(startCount + 1);
  }

  function changeLanguage(language: string) {
    setSwitch('language', language);
    localStorage.removeItem('direction');
    restartApp();
  }

  async function showCode(email: string) {
    try {
      const { code, qrPayload } = await issueDemoCode(email);
      setSwitch('qrPayload', qrPayload);
      setMessage(`${email}\n${code}`);
    } catch (error) {
      setMessage(String(error));
    }
  }

  return (
    <main>
      <iframe
        key={startCount}
        title="Phone"
        src="/phone.html"
        style={{ colorScheme }}
      />
      <aside>
        <h1>Phone preview</h1>
        <h2>Sign in</h2>
        <button onClick={() => showCode(DEMO_WORKER.email)}>
          Issue a code for a worker
        </button>
        <button onClick={() => showCode(DEMO_LEADER.email)}>
          Issue a code for a team leader
        </button>
        <output>{message}</output>
        <h2>Device</h2>
        <Choice
          label="Network"
          options={{
            wifi: 'Wi-Fi',
            cellular: 'Mobile data',
            offline: 'Offline',
          }}
          {...bindSwitch('network')}
        />
        <Choice
          label="Camera"
          options={PERMISSION_OPTIONS}
          {...bindSwitch('camera')}
        />
        <Choice
          label="Location"
          options={PERMISSION_OPTIONS}
          {...bindSwitch('location')}
        />
        <Choice
          label="Language"
          options={{ '': 'As the browser', ...LOCALE_NAMES, sw: 'Kiswahili' }}
          defaultValue={getSwitch('language')}
          onChange={changeLanguage}
        />
        <Choice
          label="Colour scheme"
          options={{ light: 'Light', dark: 'Dark' }}
          defaultValue={colorScheme}
          onChange={setColorScheme}
        />
        <button onClick={() => setSwitch('pushMessageId', crypto.randomUUID())}>
          Send a push message
        </button>
        <button onClick={restartApp}>Restart the app</button>
      </aside>
    </main>
  );
}

createRoot(document.getElementById('root')!).render(<Panel />);
