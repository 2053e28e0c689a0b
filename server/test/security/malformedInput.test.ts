import { inspect } from 'node:util';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer';
import { createDamagedRequest, createMalformedValues } from './malformedValues';
import { listInputs, listValues, replaceValue } from './operations';
import { ROUTE_CASES } from './routeCases';
import { encodeRequest, sendRequest } from './sendRequest';
import { createTenant } from './tenant';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS_PER_INPUT = Number(process.env.FUZZ_RUNS ?? 16);
const TIMEOUT_MS = RUNS_PER_INPUT * 20_000;
const SHARED_SCHEMA_VALUE_COUNT = 4;
const BODY_DAMAGE_COUNT = RUNS_PER_INPUT * 2;
const HEADER_DAMAGE_COUNT = 6;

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
function listAllInputs(route, request) {
  const inputs = [
    ...listValues(request).filter(({ value }) => value !== undefined),
    ...listInputs(route),
  ].filter(
    ({ path }) => path.length > 1 || ['body', 'uploadId'].includes(path[0]),
  );
  return [
    ...new Map(inputs.map(input => [input.path.join('.'), input])).values(),
  ];
}

/** Ids, enums and paging share a few schemas across all routes, so each occurrence gets fewer values. */
function getValueCount({ path, format, isEnum }) {
  const hasSharedSchema =
    format === 'uuid' || isEnum || ['page', 'pageSize'].includes(path[1]);
  return hasSharedSchema ? SHARED_SCHEMA_VALUE_COUNT : RUNS_PER_INPUT;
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
      for (const [index, input] of listAllInputs(
        route,
        validRequest,
      ).entries()) {
        const { path } = input;
        const [values] = drawSamples(
          createMalformedValues(getValueCount(input)),
          1,
          seedOffset + index,
        );
        for (const value of values) {
          // A new request has new record ids, so that it is not refused as a replay.
          await checkRequest(
            replaceValue(await createRequest(tenant), path, value),
            { [path.join('.')]: value },
          );
        }
      }
      const encodedRequest = encodeRequest(validRequest);
      const damageCount = encodedRequest.content
        ? BODY_DAMAGE_COUNT
        : HEADER_DAMAGE_COUNT;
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
