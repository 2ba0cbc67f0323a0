import { ActionButton, Notice } from '../../../shared/components/ui';
import { waitingText } from '../../../shared/utils/text.utils';
import { CredentialsForm } from '../components/CredentialsForm';
import { GateCard } from '../components/GateCard';
import { useSignIn } from '../hooks/useSignIn';
import { useSignInAgain } from '../hooks/useSignInAgain';

export function SignInAgainScreen() {
  const { ended, unsent, signOut, notNow } = useSignInAgain();
  const blocked = ended && unsent > 0;

  return (
    <GateCard
      icon="lock-clock"
      tone="warning"
      title="Sign in again"
      subtitle={ended ? 'Your session has ended.' : 'Your session ends soon.'}
      footnote={
        blocked ? 'You can sign out once you have signed in again.' : undefined
      }
    >
      {blocked && (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          title={waitingText(unsent)}
          detail={`${unsent === 1 ? 'It is' : 'They are'} safe on this phone.`}
        />
      )}
      <CredentialsForm {...useSignIn()} />
      {ended ? (
        <ActionButton
          label="Sign out"
          look={blocked ? 'disabled' : 'outline'}
          onPress={signOut}
        />
      ) : (
        <ActionButton label="Not now" look="outline" onPress={notNow} />
      )}
    </GateCard>
  );
}
