import type { components } from './schema';

export type SignedInUser = components['schemas']['SignedInUser'];
export type TokenPair = components['schemas']['TokenPair'];
export type PhoneSession = components['schemas']['PhoneSession'];
