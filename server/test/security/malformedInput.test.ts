import { inspect } from 'node:util';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer';
import { createDamagedRequest, malformedValue } from './malformedValues';
import { listInputs, listValues, replaceValue } from './operations';
import { ROUTE_CASES } from './routeCases';
import { encodeRequest, sendRequest } from './sendRequest';
import { createTenant } from './tenant';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS_PER_INPUT = Number(process.env.FUZZ_RUNS ?? 12);
const TIMEOUT_MS = RUNS_PER_INPUT * 20_000;
const DAMAGE_RUN_FACTOR = 4;

const server = await setUpServer({
  SIGN_IN_FAILURE_LIMIT: '1000000',
  REQUESTS_PER_MINUTE: '1000000',
});
let requestCount = 0;
afterAll(() =>
  console.info(
    `Sent ${requestCount} malformed requests with FUZZ_SEED=${SEED}`,
  ),
);

/** The inputs that `openapi.json` declares, and those that only `request` shows, such as headers. */
function listInputPaths(route, request) {
  const paths = [
    ...listInputs(route),
    ...listValues(request).filter(({ value }) => value !== undefined),
  ]
    .map(({ path }) => path)
    .filter(path => path.length > 1 || ['body', 'uploadId'].includes(path[0]));
  return [...new Map(paths.map(path => [path.join('.'), path])).values()];
}

function drawSamples(arbitrary, numRuns, seedOffset) {
  return fc.sample(arbitrary, {
    seed: SEED * 1_000_000 + seedOffset,
    numRuns,
    unbiased: true,
  });
}

describe.each(
  ROUTE_CASES.map((routeCase, index) => [...routeCase, index * 1000]),
)('%s', (route, { owner }, createRequest, seedOffset) => {
  it(
    'answers no malformed request with a 5xx',
    async () => {
      const tenant = await createTenant(server);
      const failures = [];
      async function checkRequest(request, description) {
        requestCount++;
        const { status, text } = await sendRequest(
          server,
          route,
          tenant.headersByRole[owner],
          request,
        );
        if (status >= 500 || text.includes('"status":500')) {
          failures.push(
            `${status} for ${inspect(description, { maxStringLength: 60, maxArrayLength: 3, breakLength: Infinity })}`,
          );
        }
      }

      const validRequest = await createRequest(tenant);
      for (const [index, path] of listInputPaths(
        route,
        validRequest,
      ).entries()) {
        for (const value of drawSamples(
          malformedValue,
          RUNS_PER_INPUT,
          seedOffset + index,
        )) {
          // A new request has new record ids, so that it is not refused as a replay.
          await checkRequest(
            replaceValue(await createRequest(tenant), path, value),
            { [path.join('.')]: value },
          );
        }
      }
      const encodedRequest = encodeRequest(validRequest);
      const damageCount =
        RUNS_PER_INPUT * (encodedRequest.content ? DAMAGE_RUN_FACTOR : 1);
      for (const request of drawSamples(
        createDamagedRequest(encodedRequest),
        damageCount,
        seedOffset,
      )) {
        await checkRequest(request, {
          ...request,
          content: request.content.toString().slice(-60),
        });
      }
      expect(failures).toEqual([]);
    },
    TIMEOUT_MS,
  );
});
