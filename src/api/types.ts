import type { components } from './schema';

export type SignedInUser = components['schemas']['SignedInUser'];
export type TokenPair = components['schemas']['TokenPair'];
export type PhoneSession = components['schemas']['PhoneSession'];
export type PushItem = components['schemas']['PushItem'];
export type ItemStatus = components['schemas']['ItemStatus'];
export type PullPage = components['schemas']['PullPage'];
