export const EMAIL_INPUT_PROPS = {
  icon: 'email-outline',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
} as const;
