import axios, { type AxiosAdapter } from 'axios';
import type { Connectivity, PushService } from '../../../src/services/device';
import { cell } from '../../../src/services/observable';
import { simulator } from '../simulator';

const hasSignal = () => navigator.onLine && !simulator.conditions.get().offline;
const connected = cell(hasSignal());
const check = () => connected.set(hasSignal());
simulator.conditions.subscribe(check);
window.addEventListener('online', check);
window.addEventListener('offline', check);

export const switchableNetwork: AxiosAdapter = config =>
  connected.get()
    ? axios.getAdapter('xhr')(config)
    : Promise.reject(new Error('No signal'));

export const connectivity: Connectivity = {
  onChange(listener) {
    listener(connected.get());
    return connected.subscribe(() => listener(connected.get()));
  },
};

export const push: PushService = {
  register: async engineerId => simulator.engineerId.set(engineerId),
  onMessage: listener =>
    simulator.push.subscribe(() => {
      const message = simulator.push.get();
      if (message && connected.get()) {
        listener(message);
      }
    }),
};
