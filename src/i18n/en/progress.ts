export const progress = {
  revealBanner: 'A story you wrote in is finished.',
  revealBannerAction: 'Read it',
} as const;
