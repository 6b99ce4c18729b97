import { act } from '@testing-library/react-native';

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

/** Runs the fake timers for `durationMs`, then the requests and renders that they caused. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // TanStack Query notifies through zero-delay timers, which a render or a timer may have set.
  await act(() => jest.advanceTimersByTimeAsync(1));
  await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Runs something that changes the app from outside, such as a socket event, and settles it. */
export async function runAndSettle(action: () => unknown) {
  await act(async () => void action());
  await advanceTime();
}
