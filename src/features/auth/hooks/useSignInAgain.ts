import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  useObserved,
  useOccupant,
  useRuntime,
  useTask,
} from '../../../services/state';

/** The session has ended or, when this is opened from Jobs, is about to. */
export function useSignInAgain() {
  const navigation = useNavigation();
  const { status, account, work } = useOccupant();
  const [oldEnd] = useState(account.sessionEndsAt);
  const renewed = account.sessionEndsAt !== oldEnd;

  useEffect(() => {
    if (renewed && navigation.canGoBack()) {
      navigation.goBack();
    }
  }, [renewed, navigation]);

  return {
    ended: status === 'expired',
    unsent: useObserved(work.unsent),
    signOut: useTask(useRuntime().session.signOut).run,
    notNow: navigation.goBack,
  };
}
