import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { RecoilRoot } from 'recoil';
import type { Network } from '../../services/api/client';
import type { Device } from '../../services/device';
import { startRuntime, type Runtime } from '../../services/runtime';
import { RuntimeContext } from '../../services/state';
import { systemClock } from '../../services/timing';

interface Props {
  device: Device;
  network: Network;
  children: ReactNode;
}

/** Draws nothing for the moment that it takes to read the phone's storage. */
export function RuntimeProvider({
  device,
  network: { apiUrl, adapter },
  children,
}: Props) {
  const [runtime, setRuntime] = useState<Runtime>();

  useEffect(() => {
    const starting = startRuntime(device, { apiUrl, adapter }, systemClock);
    starting.then(setRuntime, error =>
      // Throwing from an update hands the error to the boundary above.
      setRuntime(() => {
        throw error;
      }),
    );
    return () => {
      starting.then(
        started => started.stop(),
        () => {},
      );
    };
  }, [device, apiUrl, adapter]);

  useEffect(() => {
    const returning = AppState.addEventListener(
      'change',
      state => state === 'active' && runtime?.catchUp(),
    );
    return () => returning.remove();
  }, [runtime]);

  return (
    runtime && (
      <RuntimeContext value={runtime}>
        <RecoilRoot>{children}</RecoilRoot>
      </RuntimeContext>
    )
  );
}
