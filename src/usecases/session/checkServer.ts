import { probeServer } from '../../api/authApi';
import type { Services } from '../../services';

type ServerCheck =
  | { serverUrl: string }
  | { error: 'invalid_address' | 'https_required' | 'unreachable' };

/** Accepts an address as people type or paste it: without a scheme, in any case, with a path. */
function parseServerUrl(text: string): string | null {
  const [, scheme = 'https', host] =
    /^(?:(https?):\/\/)?([a-z\d.-]+(?::\d+)?)(?:[/?#].*)?$/.exec(
      text.trim().toLowerCase(),
    ) ?? [];
  return host ? `${scheme}://${host}` : null;
}

export function getServerHost(serverUrl: string): string {
  return serverUrl.replace(/^https?:\/\//, '');
}

export function validateServerAddress(
  { appInfo }: Services,
  address: string,
): ServerCheck {
  const serverUrl = parseServerUrl(address);
  if (!serverUrl) {
    return { error: 'invalid_address' };
  }
  return serverUrl.startsWith('https:') || appInfo.isPlainHttpAllowed
    ? { serverUrl }
    : { error: 'https_required' };
}

/** Also asks the server whether it is there. */
export async function checkServer(
  services: Services,
  address: string,
): Promise<ServerCheck> {
  const check = validateServerAddress(services, address);
  return 'error' in check || (await probeServer(services, check.serverUrl))
    ? check
    : { error: 'unreachable' };
}
