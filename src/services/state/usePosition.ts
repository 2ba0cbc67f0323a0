import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice, useWork } from './contexts';
import { useObserved } from './useObserved';

/** Locates the phone while a screen is open. `allowed` is undefined until it is known. */
export function usePosition({ prompt = false } = {}) {
  const { locator } = useDevice();
  const { journey, sharing } = useWork();
  const [allowed, setAllowed] = useState<boolean>();
  const sharingOff = useObserved(sharing.state) === 'off';

  useEffect(() => {
    const learn = (answer: Promise<boolean>) =>
      answer.then(setAllowed, () => setAllowed(false));
    learn(prompt ? locator.askPermission() : locator.isAllowed());
    const returning = AppState.addEventListener('change', () =>
      learn(locator.isAllowed()),
    );
    return () => returning.remove();
  }, [locator, prompt, sharingOff]);

  useEffect(() => (allowed ? journey.follow() : undefined), [allowed, journey]);

  return { allowed, position: useObserved(journey.position) };
}
