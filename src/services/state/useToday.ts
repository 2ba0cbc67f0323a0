import { startOfDay } from 'date-fns';
import { useEffect, useMemo, useReducer } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from './contexts';

/** The start of today in the phone's zone. It rolls over with no signal. */
export function useToday(): Date {
  const { serverTime } = useRuntime();
  const midnight = startOfDay(serverTime()).getTime();
  const [, check] = useReducer(
    () => startOfDay(serverTime()).getTime(),
    midnight,
  );

  useEffect(() => {
    const timer = setInterval(check, 30_000);
    const returning = AppState.addEventListener('change', check);
    return () => {
      clearInterval(timer);
      returning.remove();
    };
  }, []);

  return useMemo(() => new Date(midnight), [midnight]);
}
