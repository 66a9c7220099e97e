import { Platform, type TextInputProps } from 'react-native';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

export const keyboards = {
  text: {},
  sentence: { multiline: true, submitBehavior: 'blurAndSubmit' },
  paragraphs: { multiline: true },
  page: { multiline: true },
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
  link: { ...verbatim, inputMode: 'url' },
  date: {
    ...verbatim,
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad',
  },
  decimal: { inputMode: 'decimal' },
  // The decimal pad has no minus sign, and neither has the numeric keyboard on iOS.
  signedNumber: {
    ...verbatim,
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  },
} satisfies Record<string, TextInputProps>;
