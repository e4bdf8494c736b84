export const profile = {
  title: 'Profile',
  guest: 'Writing as a guest',
  statistics: {
    sentences_one: 'Sentence',
    sentences_other: 'Sentences',
    stories_one: 'Story',
    stories_other: 'Stories',
    likes_one: 'Like',
    likes_other: 'Likes',
    count: '{{total, number}}',
    unknown: '–',
    awards: { gold: 'Gold', silver: 'Silver', bronze: 'Bronze' },
  },
  nickname: {
    edit: 'Change name',
    title: 'Your name',
    subtitle: 'It appears beside every sentence you write.',
    label: 'Name',
    counter: '{{length, number}} / {{limit, number}}',
    empty: 'A name needs a letter, a digit or an emoji.',
    tooLong: 'A name has at most {{limit, number}} characters.',
    rejected: 'That name is reserved or breaks the community rules. Try another.',
    save: 'Save',
    saved: 'You’re now {{name}}.',
  },
  signIn: { title: 'Sign in with email', subtitle: 'Keep your stories if you change phones' },
  credits: {
    reset: 'Resets on {{date}}',
    resetToAllowance: 'Resets to {{allowance, number}} on {{date}}',
    freeExplanation:
      'Pro lets you spend credits on remixes, illustrations and video clips, and gives you ten times as many each month.',
    getPro: 'Get Balladry Pro',
    proTitle: 'Balladry Pro',
    proActive: 'Your subscription is active',
  },
  history: {
    title: 'Credit history',
    reasons: {
      monthly: 'Monthly credits',
      remix: 'Remix',
      illustration: 'Illustrations',
      video: 'Video clip',
      refund: 'Refund',
    },
    gain: '+{{amount, number}}',
    cost: '−{{amount, number}}',
    emptyTitle: 'Nothing yet',
    emptyMessage: 'Credits you receive and spend will be listed here.',
  },
  blocked: {
    title: 'Blocked writers',
    explanation:
      'Their sentences are folded away and their rooms aren’t offered to you. They aren’t told.',
    unblock: 'Unblock',
    unblockWriter: 'Unblock {{name}}',
    unblocked: '{{name}} is unblocked.',
    emptyTitle: 'Nobody is blocked',
    emptyMessage:
      'If a writer spoils a story, report one of their sentences and you can block them there.',
  },
  favorites: 'Favorite songs',
  sections: {
    notifications: 'Notifications',
    appearance: 'Appearance',
    about: 'About',
    account: 'Account',
  },
  themes: { dark: 'Dark', light: 'Light', system: 'System' },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your stories stay with your account. This phone starts again as a guest, and unsent drafts are removed.',
    confirm: 'Yes, sign out',
    done: 'Signed out.',
  },
  deletion: {
    action: 'Delete my data',
    title: 'Delete your data?',
    message:
      'Your account, email address, credits, photos and listening history go for good. Your sentences stay in their stories, by “a stranger”, and so do the songs.',
    subscription:
      'This doesn’t cancel Pro. Cancel the subscription in your app store, or it will keep renewing.',
    confirm: 'Delete for good',
    done: 'Your data is deleted. You’re a stranger again.',
  },
  version: 'Balladry {{version}}',
} as const;
