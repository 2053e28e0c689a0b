import { useOutletContext } from 'react-router';
import type { SignedInUser } from '../api/session';

/** For pages inside the shell. */
export function useSignedInUser(): SignedInUser {
  return useOutletContext<SignedInUser>();
}
