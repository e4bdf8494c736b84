export const progress = {
  title: 'Story in progress',
  eyebrow: 'Sentences stay hidden',
  remaining: '{{count}} to the reveal',
  hiddenSentences: 'The latest sentences, hidden until the reveal',
  yours: 'Yours',
  opener: 'Narrator',
  waiting: 'Waiting for the next sentence',
  report: 'Report this story',
  failed: {
    title: 'This story never started',
    message: 'The narrator couldn’t find a first sentence.',
  },
  gone: {
    title: 'This story isn’t here',
    message: 'It was removed, or you’re no longer in it.',
  },
  participants: {
    title: 'In this room',
    you: '{{name}} (you)',
    creator: 'Started the story',
    hasWritten: 'Has written',
    hasNotWritten: 'Hasn’t written yet',
    remove: 'Remove {{name}}',
    removeTitle: 'Remove {{name}}?',
    removeMessage:
      'Their sentences stay. The invite code changes, so they can’t come back with it.',
    removeConfirm: 'Remove',
    removed: 'Removed. The room has a new code.',
  },
  revealBanner: 'One of your stories is finished.',
  revealBannerAction: 'Read it',
} as const;
