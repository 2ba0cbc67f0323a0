import { ActionButton, Notice, TextBox } from '../../../shared/components/ui';
import type { ScreenProps } from '../../../shared/routes';
import { emailInput } from '../components/emailInput';
import { GateCard } from '../components/GateCard';
import { useForgotPassword } from '../hooks/useForgotPassword';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>) {
  const { control, ask, askedFor } = useForgotPassword(route.params.email);
  const back = { label: 'Back to sign in', onPress: navigation.goBack };

  if (askedFor) {
    return (
      <GateCard
        icon="email-check-outline"
        tone="success"
        title="Check your e-mail"
        subtitle={`If ${askedFor} is on the roster, a link is on its way. It works for an hour.`}
        footnote="Nothing after a few minutes? Look in your junk folder, or ask the office which address they have."
      >
        <ActionButton {...back} />
      </GateCard>
    );
  }

  return (
    <GateCard
      icon="lock-reset"
      tone="brand"
      title="Reset your password"
      subtitle="We'll e-mail you a link to choose one."
    >
      <TextBox
        control={control}
        name="email"
        {...emailInput}
        enterKeyHint="send"
        onSubmitEditing={() => ask.run()}
      />
      {ask.problem ? <Notice tone="danger" title={ask.problem} /> : null}
      <ActionButton label="Send the link" busy={ask.busy} onPress={ask.run} />
      <ActionButton look="plain" {...back} />
    </GateCard>
  );
}
