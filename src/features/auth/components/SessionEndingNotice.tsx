import { useNavigation } from '@react-navigation/native';
import { subDays } from 'date-fns';
import { useOccupant, useRuntime } from '../../../services/state';
import { Notice } from '../../../shared/components/ui';
import { dayAndTime } from '../../../shared/utils/time.utils';

const WARNING_DAYS = 3;

export function SessionEndingNotice() {
  const navigation = useNavigation();
  const now = useRuntime().serverTime();
  const { sessionEndsAt } = useOccupant().account;

  return (
    now >= subDays(sessionEndsAt, WARNING_DAYS) && (
      <Notice
        tone="brand"
        icon="lock-clock"
        title={`Your session ends on ${dayAndTime(sessionEndsAt)}.`}
        detail="Sign in again now, so that it doesn't end during a visit."
        action={{
          label: 'Sign in again',
          onPress: () => navigation.navigate('SignInAgain'),
        }}
      />
    )
  );
}
