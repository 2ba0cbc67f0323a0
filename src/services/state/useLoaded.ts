import { useEffect, useReducer, useState } from 'react';
import { messageFor } from '../api/errors';
import { useOccupant, useOnline } from './contexts';

/**
 * Something that a screen fetches for itself. A failure is tried again when
 * the connection or the session comes back. `load` must be a stable function.
 */
export function useLoaded<T>(load: () => Promise<T>) {
  const [state, setState] = useState<{
    done?: true;
    value?: T;
    problem?: string;
  }>({});
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const signedIn = useOccupant().status === 'active';
  const reachable = useOnline() && signedIn;
  const [wasReachable, setWasReachable] = useState(reachable);

  if (reachable !== wasReachable) {
    setWasReachable(reachable);
    if (reachable && state.problem) {
      retry();
    }
  }

  useEffect(() => {
    let wanted = true;
    setState({});
    load().then(
      value => wanted && setState({ done: true, value }),
      error => wanted && setState({ problem: messageFor(error) }),
    );
    return () => {
      wanted = false;
    };
  }, [load, attempt]);

  return { ...state, retry };
}
