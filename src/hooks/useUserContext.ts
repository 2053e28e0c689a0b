import { createContext, useContext } from 'react';
import type { UserContext } from '../usecases/userContext';

const Context = createContext<UserContext | null>(null);

export const UserContextProvider = Context.Provider;

export function useUserContext(): UserContext {
  const context = useContext(Context);
  if (!context) {
    throw new Error('useUserContext needs a signed-in user');
  }
  return context;
}
