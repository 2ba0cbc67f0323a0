import {
  credentialsSchema,
  normaliseEmail,
  usualMessage,
} from '@fluebook/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import type { Dismissal } from '../../../services/session/vault';
import { useRuntime, useSessionState, useTask } from '../../../services/state';
import { counted } from '../../../shared/utils/text.utils';

const OFF_ROSTER = usualMessage('not_on_roster');

function rosterAdvice(dismissal: Dismissal | undefined): string {
  if (!dismissal?.unsent) {
    return 'Check the address, or ask the office.';
  }
  const work = counted(dismissal.unsent, 'unsent change', 'unsent changes');
  return `Ask the office. This phone is keeping your ${work}, to be sent if the office restores your account and you sign in here.`;
}

export function useSignIn() {
  const navigation = useNavigation();
  const { session } = useRuntime();
  const state = useSessionState();
  const dismissal = state.status === 'signed_out' ? state.dismissal : undefined;
  const knownEmail =
    state.status === 'signed_out'
      ? dismissal?.email
      : state.account.engineer.email;

  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: knownEmail ?? '', password: '' },
  });
  const email = useWatch({ control: form.control, name: 'email' });
  const { run, busy, problem } = useTask(form.handleSubmit(session.signIn), {
    inline: true,
  });

  // What was said to a deactivated engineer is not for the next one to read.
  const ownDismissal =
    dismissal?.email === normaliseEmail(email) ? dismissal : undefined;
  const title = problem ?? (ownDismissal && !busy ? OFF_ROSTER : undefined);

  return {
    form,
    busy,
    submit: run,
    failure: title
      ? {
          title,
          detail: title === OFF_ROSTER ? rosterAdvice(ownDismissal) : undefined,
        }
      : undefined,
    forgotPassword: () => navigation.navigate('ForgotPassword', { email }),
  };
}
