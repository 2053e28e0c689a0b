/** The preview reaches the server under this path of its own origin, so the server needs no CORS. */
export const SERVER_PATH = '/server';

export function createServerProxy(serverUrl: string) {
  return {
    [`${SERVER_PATH}/`]: {
      target: serverUrl,
      rewrite: (path: string) => path.slice(SERVER_PATH.length),
    },
  };
}
