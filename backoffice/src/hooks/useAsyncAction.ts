import { useRef, useState } from 'react';

/** Tracks one asynchronous action, and ignores `runAction` while it is pending. */
export function useAsyncAction() {
  const [state, setState] = useState<{ isPending: boolean; error?: unknown }>({
    isPending: false,
  });
  const isRunning = useRef(false);

  async function runAction(action: () => Promise<unknown>) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setState({ isPending: true });
    try {
      await action();
      setState({ isPending: false });
    } catch (error) {
      setState({ isPending: false, error });
    } finally {
      isRunning.current = false;
    }
  }

  return { ...state, runAction };
}
