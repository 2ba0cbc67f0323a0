import { useState } from 'react';
import { useDevice } from '../../../services/state';

export function useCamera() {
  const { camera } = useDevice();
  const [denied, setDenied] = useState(false);

  return {
    denied,
    /** Gives nothing if the engineer backs out, or the permission is refused. */
    async take() {
      const allowed = await camera.askPermission();
      setDenied(!allowed);
      return allowed ? camera.take() : null;
    },
  };
}
