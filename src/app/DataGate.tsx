import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';
import {
  AppContextProvider,
  TimeFormatProvider,
  useCurrentTimeFormat,
  type AppContext,
} from '../shared/context';
import { classifyDatabaseError, type DatabaseProblem } from '../shared/db';
import { dismissOverlays } from '../shared/ui';
import { DatabaseProblemScreen } from './DatabaseProblemScreen';
import { startMaintenance } from './maintenance';
import { createQueryClient, refreshQueries } from './queryClient';
import type { Runtime } from './runtime';

/** Renders its children once the database is open, or says why it cannot be used. */
export function DataGate({ runtime, children }: PropsWithChildren<{ runtime: Runtime }>) {
  const [context, setContext] = useState<AppContext | null>(null);
  const [problem, setProblem] = useState<DatabaseProblem | null>(null);
  const timeFormat = useCurrentTimeFormat(runtime.services);
  const [queryClient] = useState(() =>
    createQueryClient((error) => {
      runtime.logError(error);
      // Damage deep in the file shows only when a query reaches it.
      if (classifyDatabaseError(error) !== 'damaged') return;
      dismissOverlays();
      setProblem('damaged');
    }),
  );

  useEffect(() => {
    if (problem) return;
    runtime.getContext().then(setContext, (error: unknown) => {
      runtime.logError(error);
      setProblem(classifyDatabaseError(error));
    });
  }, [runtime, problem]);
  useEffect(
    () => context?.changes.subscribe((change) => refreshQueries(queryClient, context, change)),
    [context, queryClient],
  );
  useEffect(() => (context ? startMaintenance(context) : undefined), [context]);

  if (problem) {
    return (
      <DatabaseProblemScreen runtime={runtime} problem={problem} onRetry={() => setProblem(null)} />
    );
  }
  if (!context) return null;
  return (
    <AppContextProvider value={context}>
      <QueryClientProvider client={queryClient}>
        <TimeFormatProvider value={timeFormat}>{children}</TimeFormatProvider>
      </QueryClientProvider>
    </AppContextProvider>
  );
}
