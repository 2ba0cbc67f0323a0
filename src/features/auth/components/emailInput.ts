import type { TextInputProps } from 'react-native';

export const emailInput = {
  label: 'E-mail address',
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const satisfies TextInputProps & { label: string };
