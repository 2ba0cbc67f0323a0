import { CredentialsForm } from '../components/CredentialsForm';
import { GateCard } from '../components/GateCard';
import { useSignIn } from '../hooks/useSignIn';

export function SignInScreen() {
  return (
    <GateCard
      icon="fire"
      title="Fluebook"
      subtitle="Sign in with your work account"
      footnote="The office sets up accounts. First time here? Use Forgot password to choose one."
    >
      <CredentialsForm {...useSignIn()} />
    </GateCard>
  );
}
