/** Carries no data: the phone answers it with a sync. */
export interface PushMessage {
  type: 'changed';
}

export interface PushConnection {
  serverUrl: string;
  getAccessToken: () => string;
}

export interface PushService {
  register: () => void;
  unregister: () => void;
  /** Returns a function that unsubscribes. */
  onMessage: (handler: (message: PushMessage) => void) => () => void;
}
