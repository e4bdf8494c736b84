export const myStories = {
  title: 'My Stories',
  filterLabel: 'Stories to show',
  inProgress: 'In progress',
  revealed: 'Revealed',
  revealedWithUnread: 'Revealed · {{count}} new',
  unread: 'New',
  untitled: 'Untitled so far',
  inviteOnly: 'Invite-only',
  stages: {
    opening: 'The narrator is starting',
    failed: 'Never started',
    composing: 'Composing…',
    writing: "Someone's writing",
    yourTurn: 'You can write',
    waiting: 'Passed on',
  },
  empty: {
    inProgress: {
      title: 'Nothing in progress',
      message: 'Stories you start or add to wait here until their last sentence.',
    },
    revealed: {
      title: 'No reveals yet',
      message: 'Finish a story and it lands here, with a cover and a song.',
    },
    action: 'Find a story',
  },
} as const;
