import type { RuntimeHarness } from './startRuntime';
import { advanceTime } from './time';

export function isSignedIn({ runtime }: RuntimeHarness) {
  return runtime.store.getState().session.isSignedIn;
}

export async function signIn({ api, runtime }: RuntimeHarness) {
  await runtime.session.signIn(api.data.user.phone, api.data.signInCode);
  await advanceTime();
}

export async function signOut({ runtime }: RuntimeHarness) {
  await runtime.session.signOut();
  await advanceTime();
}
