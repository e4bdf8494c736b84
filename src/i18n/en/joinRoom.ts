export const joinRoom = {
  title: 'Join by code',
  eyebrow: 'You were invited',
  heroEyebrow: 'Six characters',
  heroTitle: 'A friend’s story is missing your sentence.',
  label: 'Invite code',
  placeholder: '––––––',
  hint: 'An invite link or the whole message works too.',
  submit: 'Join',
  unknownCode: 'No room has that code. Check it and try again.',
} as const;
