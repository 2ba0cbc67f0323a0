import type { Point } from '@fluebook/contract';
import type { PushMessage } from '../../src/services/device';
import { cell } from '../../src/services/observable';

const defaults = {
  offline: false,
  denyLocation: false,
  denyCamera: false,
  samplePicture: true,
  storageFull: false,
  /** The depot. */
  position: { lat: 53.8067, lng: -1.5812 },
};

export type Conditions = typeof defaults;

const conditions = cell<Conditions>({
  ...defaults,
  ...JSON.parse(localStorage.getItem('conditions') ?? '{}'),
});

/** The world around the pretend phone. The stand-ins read it; the controls and tests set it. */
export const simulator = {
  conditions,
  set(changes: Partial<Conditions>) {
    conditions.set({ ...conditions.get(), ...changes });
    localStorage.setItem('conditions', JSON.stringify(conditions.get()));
  },

  engineerId: cell<string | null>(null),
  push: cell<PushMessage | null>(null),
  /** The pin on the map that was shown last. */
  destination: cell<Point | null>(null),
  awake: cell(false),
  /** What the app last handed to the dialler, the composer or the share sheet. */
  handedOver: cell(''),
};

Object.assign(window, { simulator });
