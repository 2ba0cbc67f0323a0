import { useState } from 'react';
import {
  ActionButton,
  GlyphButton,
  Notice,
  TextBox,
} from '../../../shared/components/ui';
import type { useSignIn } from '../hooks/useSignIn';
import { emailInput } from './emailInput';

export function CredentialsForm({
  form,
  submit,
  busy,
  failure,
  forgotPassword,
}: ReturnType<typeof useSignIn>) {
  const [revealed, setRevealed] = useState(false);
  return (
    <>
      <TextBox
        control={form.control}
        name="email"
        {...emailInput}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() =>
          form.getValues('password') ? submit() : form.setFocus('password')
        }
      />
      <TextBox
        control={form.control}
        name="password"
        label="Password"
        secureTextEntry={!revealed}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
        trailing={
          <GlyphButton
            label={revealed ? 'Hide password' : 'Show password'}
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            ink="quiet"
            onPress={() => setRevealed(!revealed)}
          />
        }
      />
      {failure && <Notice tone="danger" {...failure} />}
      <ActionButton label="Sign in" busy={busy} onPress={submit} />
      <ActionButton
        label="Forgot password?"
        look="plain"
        onPress={forgotPassword}
      />
    </>
  );
}
