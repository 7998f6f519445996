import { useSessionState } from './use-session';

/** Returns the first route that the session allows. Navigating to a guarded route does nothing. */
export function useStartPath(): '/sign-in' | '/claim' | '/' {
  const { login } = useSessionState();
  if (login === null) return '/sign-in';
  return login.memberId === null ? '/claim' : '/';
}
