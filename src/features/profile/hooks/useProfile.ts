import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  useObserved,
  useOccupant,
  useRuntime,
  useTask,
} from '../../../services/state';

export function useProfile() {
  const navigation = useNavigation();
  const { account, work } = useOccupant();
  const unsent = useObserved(work.unsent);
  const [warning, setWarning] = useState(false);
  const signOut = useTask(useRuntime().session.signOut).run;

  return {
    ...account,
    unsent,
    listed: unsent + useObserved(work.drafts.stranded).length,
    openQueue: () => navigation.navigate('SyncQueue'),
    askToSignOut: () => (unsent > 0 ? setWarning(true) : signOut()),
    warning: warning && { confirm: signOut, cancel: () => setWarning(false) },
  };
}
