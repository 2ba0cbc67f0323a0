import { createContext, useContext, type Context } from 'react';
import type { Runtime } from '../runtime';
import type { Occupant } from '../session/types';
import type { Work } from '../work';
import { useObserved } from './useObserved';

export const RuntimeContext = createContext<Runtime | null>(null);
export const OccupantContext = createContext<Occupant<Work> | null>(null);

function useProvided<T>(context: Context<T | null>): T {
  const value = useContext(context);
  if (!value) {
    throw new Error('A screen was drawn outside its provider');
  }
  return value;
}

export const useRuntime = () => useProvided(RuntimeContext);
export const useDevice = () => useRuntime().device;
export const useOnline = () => useObserved(useRuntime().client.online);
export const useSessionState = () => useObserved(useRuntime().session.state);

export const useOccupant = () => useProvided(OccupantContext);
export const useWork = () => useOccupant().work;
export const useJobs = () => useObserved(useWork().sync.jobs);
export const useUnsentChanges = () => useObserved(useWork().sync.changes);
