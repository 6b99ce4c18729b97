import { useAppSelector } from './useAppSelector';
import { useUser } from './useUser';

export interface Session {
  status: 'loading' | 'signedOut' | 'needsProfile' | 'signedIn';
  /** The server ended the session; her queued writes wait for her to sign in again. */
  isExpired: boolean;
}

export function useSession(): Session {
  const isRestored = useAppSelector((state) => state.isRestored);
  const { accountId, isSignedIn } = useAppSelector((state) => state.session);
  const { data: user } = useUser();

  if (!isRestored) return { status: 'loading', isExpired: false };
  if (!isSignedIn) return { status: 'signedOut', isExpired: accountId !== null };
  // Without a cached user she still gets Home, so that Alert never waits for the network.
  return { status: user?.displayName === null ? 'needsProfile' : 'signedIn', isExpired: false };
}
