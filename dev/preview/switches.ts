/** The state of the simulated phone. The panel and the phone's frame share it through localStorage. */
const DEFAULT_SWITCHES = {
  network: 'wifi',
  camera: 'granted',
  location: 'granted',
  /** `low` or `full` for the disk; `stalled` or `unreadable` for the database. */
  storage: 'normal',
  /** Empty for the browser's languages. */
  language: '',
  /** What the simulated camera sees. */
  qrPayload: '',
  /** Each change emits a sample push message. */
  pushMessageId: '',
};

export type SwitchName = keyof typeof DEFAULT_SWITCHES;

export function getSwitch(name: SwitchName): string {
  return localStorage.getItem(`switch.${name}`) ?? DEFAULT_SWITCHES[name];
}

export function setSwitch(name: SwitchName, value: string): void {
  localStorage.setItem(`switch.${name}`, value);
}

/** Fires for changes made by another page. Returns a function that unsubscribes. */
export function onSwitchChange(
  name: SwitchName,
  listener: () => void,
): () => void {
  function handleStorage(event: StorageEvent) {
    if (event.key === `switch.${name}`) {
      listener();
    }
  }
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}
