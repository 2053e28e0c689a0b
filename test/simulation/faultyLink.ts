import { Agent, request as createHttpRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** A firewall refuses every request with this text in its body, also after the other faults stop. */
export const BLOCKED_TEXT = 'blocked-by-firewall';

const LONGEST_TIMEOUT_MS = 120_000;

function failRequest() {
  return Promise.reject(new TypeError('Network request failed'));
}

/** Each fault takes `send(body)`, which reaches the real server, and returns what the phone receives. */
const FAULTS = {
  droppedRequest: failRequest,
  droppedResponse: ({ send, body }) => send(body).then(failRequest),
  duplicate: async ({ send, body }) =>
    (await Promise.all([send(body), send(body)]))[1],
  repeat: ({ send, body }) => send(body).then(() => send(body)),
  delayedCopy({ send, body, delayedSends }) {
    delayedSends.push(() => send(body));
    return send(body);
  },
  delayedRequest({ send, body, delayedSends }) {
    delayedSends.push(() => send(body));
    return failRequest();
  },
  cutBody: ({ send, body }) =>
    send(body.subarray(0, Math.floor(body.length / 2))).then(failRequest),
  errorBeforeServer: () =>
    new Response('<html>Bad gateway</html>', { status: 502 }),
  errorAfterServer: ({ send, body }) =>
    send(body).then(
      () => new Response('<html>Timeout</html>', { status: 504 }),
    ),
  rateLimit: () => Response.json({ code: 'rate_limited' }, { status: 429 }),
  captivePortal: () => new Response('<html>Sign in to Wi-Fi</html>'),
  redirect: () => new Response(null, { status: 302 }),
  async hang({ send, body, clock }) {
    await send(body);
    clock.advance(LONGEST_TIMEOUT_MS);
    return new Promise(() => {});
  },
};

/** The network between the phones and the real server. */
export function createFaultyLink({ environment, countEvent }) {
  const agent = new Agent({ keepAlive: true });
  const requestsInFlight = new Set();
  const delayedSends = [];

  async function sendToServer(url, { method, headers }, body) {
    const response = await new Promise((resolve, reject) => {
      createHttpRequest(
        url,
        { agent, method, headers: Object.fromEntries(headers) },
        resolve,
      )
        .on('error', reject)
        .end(body);
    });
    const content = await buffer(response);
    if (response.statusCode >= 500) {
      link.serverErrors.push(
        `${method} ${url.pathname}: ${response.statusCode}`,
      );
    }
    return new Response(content.length > 0 ? content : null, {
      status: response.statusCode,
      headers: response.headers,
    });
  }

  /** A request runs to its end on the server even when the phone has given up on it. */
  function forwardRequest(request, body) {
    if (!environment.url) {
      return failRequest();
    }
    const { pathname, search } = new URL(request.url);
    const url = new URL(pathname + search, environment.url);
    if (pathname === '/sync/pull') {
      url.searchParams.set('pageSize', link.pageSize);
    }
    countEvent('request');
    const response = sendToServer(url, request, body).finally(() =>
      requestsInFlight.delete(response),
    );
    requestsInFlight.add(response);
    return response;
  }

  const link = {
    faultProbability: 0,
    pageSize: 1000,
    serverErrors: [],
    async fetch(request, { random, clock }) {
      const body = Buffer.from(await request.arrayBuffer());
      if (body.includes(BLOCKED_TEXT)) {
        return new Response('<html>Forbidden</html>', { status: 403 });
      }
      if (!random.getBoolean(link.faultProbability)) {
        return forwardRequest(request, body);
      }
      const faultName = random.pickItem(Object.keys(FAULTS));
      countEvent(faultName);
      return FAULTS[faultName]({
        body,
        clock,
        delayedSends,
        send: sentBody => forwardRequest(request, sentBody),
      });
    },
    /** The phones have long given up on these requests, so the responses go nowhere. */
    deliverDelayedRequests: () =>
      Promise.allSettled(delayedSends.splice(0).map(send => send())),
    waitUntilIdle: () => Promise.allSettled(requestsInFlight),
    close: () => agent.destroy(),
  };
  return link;
}
