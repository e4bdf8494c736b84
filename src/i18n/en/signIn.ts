export const signIn = {
  title: 'Sign in',
  eyebrow: 'No password',
  email: {
    heading: 'Keep your stories',
    message:
      'Add an email and they follow you to any phone. Used it here before? We’ll put the two together.',
    label: 'Email',
    placeholder: 'you@example.com',
    hint: 'Only for sign-in codes. Nobody else sees it.',
    invalid: 'Enter one address, like you@example.com.',
    submit: 'Send me a code',
  },
  code: {
    heading: 'Check your email',
    message: 'We sent a six-digit code to {{email}}. It lasts {{minutes, number}} minutes.',
    label: 'Six-digit code',
    invalid: 'That code is wrong or has expired. After five tries you need a new one.',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendCountdown: 'New code in {{seconds, number}} s',
    resent: 'A new code is on its way.',
    changeEmail: 'Change address',
  },
  rateLimited: 'That’s too many codes for now. Try again later.',
  success: 'Signed in as {{email}}.',
} as const;
