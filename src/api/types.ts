import type { components, paths } from './schema';

export type SignedInUser = components['schemas']['SignedInUser'];
export type TokenPair = components['schemas']['TokenPair'];
export type PhoneSession = components['schemas']['PhoneSession'];
export type PushItem = components['schemas']['PushItem'];
export type PushBody =
  paths['/sync/push']['post']['requestBody']['content']['application/json'];
export type ItemStatus = components['schemas']['ItemStatus'];
export type PullPage = components['schemas']['PullPage'];
