export interface SecureStore {
  /** Resolves to null when the key is absent. A rejection means unreadable, never absent. */
  getValue: (key: string) => Promise<string | null>;
  setValue: (key: string, value: string) => Promise<void>;
  deleteValue: (key: string) => Promise<void>;
}
