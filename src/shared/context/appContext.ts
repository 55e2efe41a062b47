import { createContext, useContext } from 'react';
import type { Database } from '../db';
import type { Services } from '../ports';
import type { ChangeBus } from './changes';

/** The first argument of every use case. */
export interface AppContext extends Services {
  database: Database;
  changes: ChangeBus;
  /** Records a failure that the app recovers from. */
  logError(error: unknown): void;
}

const ReactAppContext = createContext<AppContext | null>(null);

export const AppContextProvider = ReactAppContext.Provider;

export function useAppContext(): AppContext {
  const context = useContext(ReactAppContext);
  if (!context) throw new Error('useAppContext requires an AppContextProvider ancestor');
  return context;
}
