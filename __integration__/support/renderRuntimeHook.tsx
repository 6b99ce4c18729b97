import { renderHook } from '@testing-library/react-native';

import { RuntimeProvider } from '@/app/RuntimeProvider';

import { startRuntime, type StartOptions } from './startRuntime';
import { advanceTime } from './time';

export async function renderRuntimeHook<Result>(useHook: () => Result, options?: StartOptions) {
  const harness = await startRuntime(options);
  const { result, unmount } = renderHook(useHook, {
    wrapper: ({ children }) => (
      <RuntimeProvider runtime={harness.runtime}>{children}</RuntimeProvider>
    ),
  });
  await advanceTime();
  return Object.assign(harness, { result, unmount });
}
