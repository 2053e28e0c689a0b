import { useInterval } from '@mantine/hooks';
import { ACCESS_CODE_LIFETIME_MS } from '@waypost/domain';
import { useState } from 'react';
import { useFormatters } from '../../hooks/useFormatters';

const SECOND_MS = 1_000;

/** Counts from `requestedAt`, by the browser's clock, so a clock that differs from the server's does not matter. */
export function useCodeCountdown(requestedAt: number) {
  const { languageTag } = useFormatters();
  const [now, setNow] = useState(Date.now);
  useInterval(() => setNow(Date.now()), SECOND_MS, { autoInvoke: true });
  const remainingMs = Math.max(
    0,
    ACCESS_CODE_LIFETIME_MS - Math.max(0, now - requestedAt),
  );
  return {
    isExpired: remainingMs === 0,
    remainingTime: new Date(remainingMs).toLocaleTimeString(languageTag, {
      minute: '2-digit',
      second: '2-digit',
      timeZone: 'UTC',
    }),
  };
}
