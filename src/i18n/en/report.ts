export const report = {
  titles: {
    sentence: 'Report this sentence',
    seed: 'Report this prompt',
    story: 'Report this story',
    track: 'Report this song',
  },
  subtitle: 'A moderator will look. You stay anonymous.',
  reasonsLabel: 'Reason',
  reasons: {
    hate: 'Hateful',
    sexual: 'Sexual',
    harassment: 'Bullying or threats',
    personalInformation: 'Personal details',
    spam: 'Spam',
    other: 'Something else',
  },
  send: 'Send report',
  sent: 'Reported. Thank you.',
  block: 'Block {{name}}',
  blockHint: 'Hides their sentences and rooms',
  blocked: '{{name}} is blocked. You can undo it in Profile.',
} as const;
