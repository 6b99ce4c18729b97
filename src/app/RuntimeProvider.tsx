import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { RuntimeContext } from '@/hooks/useRuntime';

import type { Runtime } from './runtime';

interface RuntimeProviderProps {
  runtime: Runtime;
  children: ReactNode;
}

export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
