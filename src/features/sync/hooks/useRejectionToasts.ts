import { useEffect } from 'react';
import { useWork } from '../../../services/state';
import { showToast } from '../../../shared/components/ui';

/** Shows a rejection's message on whatever screen the engineer has reached. */
export function useRejectionToasts() {
  const { lastRejection } = useWork().sync;
  useEffect(
    () =>
      lastRejection.subscribe(() => {
        const rejection = lastRejection.get();
        if (rejection) {
          showToast({
            tone: 'danger',
            title: rejection.problem,
            detail: `Not accepted: ${rejection.title}`,
          });
        }
      }),
    [lastRejection],
  );
}
