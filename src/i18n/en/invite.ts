export const invite = {
  title: 'Invite writers',
  openSubtitle: 'Strangers can find this story. Friends get in with the code.',
  inviteSubtitle: 'Only people with this code can get in.',
  code: 'Invite code',
  codeLabel: 'Invite code {{spelledCode}}',
  copy: 'Copy',
  copyCode: 'Copy code',
  copyLink: 'Copy link',
  codeCopied: 'Code copied.',
  linkCopied: 'Link copied.',
  share: 'Share invite',
  message: 'Add a sentence to my story on Balladry. Code: {{code}}\n{{url}}',
} as const;
