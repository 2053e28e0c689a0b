import type { PushMessage, PushService } from '../../src/services/push';
import { createEmitter } from './emitter';

export function createFakePush() {
  const messages = createEmitter<PushMessage>();
  return {
    createPushService: (): PushService => ({
      register: () => {},
      unregister: () => {},
      onMessage: messages.subscribe,
    }),
    emitSampleMessage: () => void messages.emit({ type: 'changed' }),
  };
}
