import { createContext, useContext } from 'react';
import type { Services } from '../services';
import type { AppContext } from '../usecases/appContext';

const Context = createContext<AppContext | null>(null);

export const AppContextProvider = Context.Provider;

export function useAppContext(): AppContext {
  const app = useContext(Context);
  if (!app) {
    throw new Error('useAppContext needs an AppContextProvider above it');
  }
  return app;
}

export function useServices(): Services {
  return useAppContext().services;
}
