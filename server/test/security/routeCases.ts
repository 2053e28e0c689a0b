import { ACCOUNT_CASES } from './accountCases';
import { EXCHANGE_CASES } from './exchangeCases';
import { MONITOR_CASES } from './monitorCases';
import { PHONE_CASES } from './phoneCases';
import { PLANNING_CASES } from './planningCases';

/** `[route, policy, createRequest]`. Every route of `openapi.json` needs at least one. */
export const ROUTE_CASES = [
  ...ACCOUNT_CASES,
  ...PLANNING_CASES,
  ...MONITOR_CASES,
  ...PHONE_CASES,
  ...EXCHANGE_CASES,
];
