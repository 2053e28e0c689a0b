const REPORTED_MESSAGE_TYPES = ['error', 'warning'];

/** Chromium logs these when a test switches the network off or aborts a route. */
const NETWORK_OUTAGE_PATTERN = /net::ERR_(INTERNET_DISCONNECTED|FAILED)/;

/** Chromium's own line for an HTTP error omits the method, so the response is reported in its place. */
const HTTP_ERROR_PATTERN = /^Failed to load resource: the server responded/;

/** A 4xx answer to a write is the refusal of input that the test submitted. */
function isUnexpectedResponse(response) {
  const isRead = response.request().method() === 'GET';
  return response.status() >= (isRead ? 400 : 500);
}

/** Collects console errors and warnings, uncaught exceptions and failed requests. */
export function createConsoleMonitor() {
  const messages = [];
  const allowedPatterns = [NETWORK_OUTAGE_PATTERN, HTTP_ERROR_PATTERN];
  return {
    watchContext(context) {
      context.on('console', message => {
        if (REPORTED_MESSAGE_TYPES.includes(message.type())) {
          messages.push(message.text());
        }
      });
      context.on('weberror', webError =>
        messages.push(String(webError.error().stack)),
      );
      context.on('response', response => {
        if (isUnexpectedResponse(response)) {
          const { pathname } = new URL(response.url());
          messages.push(
            `${response.status()} ${response.request().method()} ${pathname}`,
          );
        }
      });
    },
    /** Declares a message that the test provokes. A failed request reads `404 GET /path`. */
    allowMessage(pattern) {
      allowedPatterns.push(pattern);
    },
    listUnexpectedMessages: () =>
      [...new Set(messages)].filter(
        message => !allowedPatterns.some(pattern => pattern.test(message)),
      ),
  };
}
