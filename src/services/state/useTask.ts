import { useRef, useState } from 'react';
import { showToast } from '../../shared/components/ui';
import { isExpected, messageFor } from '../api/errors';
import { useDevice } from './contexts';

/**
 * Something that a tap starts. It runs once however often it is tapped, and a
 * failure is always shown: in a toast, or `inline` by whoever reads `problem`.
 */
export function useTask<Args extends unknown[]>(
  task: (...args: Args) => Promise<unknown>,
  { inline = false } = {},
) {
  const { crashReports } = useDevice();
  const running = useRef(false);
  const [state, setState] = useState<{ busy: boolean; problem?: string }>({
    busy: false,
  });

  async function run(...args: Args) {
    if (running.current) {
      return;
    }
    running.current = true;
    setState({ busy: true });
    try {
      await task(...args);
      setState({ busy: false });
    } catch (error) {
      const problem = messageFor(error);
      setState({ busy: false, problem });
      if (!inline) {
        showToast({ tone: 'danger', title: problem });
      }
      if (!isExpected(error)) {
        crashReports.capture(error);
      }
    } finally {
      running.current = false;
    }
  }

  return { run, ...state };
}
