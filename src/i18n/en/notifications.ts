export const notifications = {
  channels: { reveal: 'Story reveals', turn: 'Your turn' },
  room: {
    notifyOnReveal: {
      title: 'Notify me on reveal',
      subtitle: 'We’ll tell you when the story is ready',
    },
    notifyOnTurn: { title: 'Notify me on my turn', subtitle: 'Each time a friend adds a sentence' },
  },
  device: {
    notifyOnReveal: { title: 'Story reveals', subtitle: 'In the stories you choose' },
    notifyOnTurn: { title: 'Your turn', subtitle: 'In the rooms you choose' },
  },
  permissionDenied: 'Notifications are off for Balladry.',
  openSettings: 'Settings',
  unavailable: 'This phone can’t set up notifications right now. Try again later.',
  turnBanner: 'It’s your turn in one of your stories.',
  turnBannerAction: 'Open',
} as const;
