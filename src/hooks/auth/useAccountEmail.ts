import {useSession} from '../useSession';

/** The open account's sign-in address, also when offline. It is empty while the account closes. */
export function useAccountEmail(): string {
  const session = useSession();
  return session.state === 'open' ? session.email : '';
}
