export const USER_ROLES = ['worker', 'leader', 'coordinator'] as const;

export type UserRole = (typeof USER_ROLES)[number];

export const ACCESS_CODE_LENGTH = 6;
export const ACCESS_CODE_LIFETIME_MS = 15 * 60_000;
export const MAX_ACCESS_CODE_ATTEMPTS = 5;

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export interface QrCredential {
  serverUrl: string;
  qrToken: string;
}

export function formatQrPayload({ serverUrl, qrToken }: QrCredential): string {
  return `waypost:${qrToken}@${serverUrl}`;
}

/** Uses a pattern because React Native's `URL` does not parse custom schemes. */
export function parseQrPayload(payload: string): QrCredential | null {
  const [, qrToken, serverUrl] =
    /^waypost:([\w-]+)@(https?:\/\/\S+)$/.exec(payload) ?? [];
  return qrToken && serverUrl ? { qrToken, serverUrl } : null;
}

export function isEmail(text: string): boolean {
  return /^[^\s@]+@[^\s@]+$/.test(text);
}
