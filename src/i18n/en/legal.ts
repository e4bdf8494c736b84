export const legal = {
  eyebrow: 'The small print',
  titles: {
    terms: 'Terms of use',
    privacy: 'Privacy',
    rules: 'Community rules',
    credits: 'Open-source credits',
  },
  summaries: {
    terms: 'You write a sentence. It stays yours, and it stays in the story.',
    privacy: 'No ads, no tracking, and no account unless you want one.',
    rules: 'Strangers will read this. Be worth reading.',
    credits: 'The narrator takes the credit. These people did the work.',
  },
  rules: {
    respect: {
      title: 'Be cruel only to the plot',
      body: 'No hate, threats or harassment, of a person or of a group.',
    },
    decency: {
      title: 'Keep it clean enough',
      body: 'No explicit sex or photos, and never anything sexual about a child.',
    },
    fiction: {
      title: 'Leave real people out',
      body: 'No addresses, phone numbers or secrets. This is fiction.',
    },
    fairPlay: {
      title: 'Give the next writer a chance',
      body: 'No ads, spam or keyboard mashing, and no work that isn’t yours.',
    },
  },
  enforcement: {
    report: {
      title: 'If you see something',
      body: 'Tap the three dots beside a sentence to report it or block its writer. The writer isn’t told who did. You can also report a prompt, a whole story or a song.',
    },
    outcome: {
      title: 'What happens then',
      body: 'A moderator can remove the content and ban its writer. A story that several people report is hidden from public lists until it has been reviewed.',
    },
  },
  terms: {
    agreement: {
      title: 'The agreement',
      body: 'By using Balladry you accept these terms and the community rules. You must be at least 13, or older where your country requires it.',
    },
    writing: {
      title: 'Your writing',
      body: 'You keep the rights to your sentences, prompts and photos, and you may only add what you have the right to add. You give us a free, worldwide, lasting license to store them, show them as part of their story, and turn them into songs, pictures and clips. Other people may share those and the story, outside the app too.',
    },
    visibility: {
      title: 'Who sees it',
      body: 'A story that is open to strangers becomes public at its reveal, and its song goes on the radio. An invite-only story stays among the people who joined it, unless its creator publishes it.',
    },
    generated: {
      title: 'The narrator is software',
      body: 'Openers, twists, recaps, awards, songs and artwork are made automatically. They are fiction, also when a story starts from the news, and they can be odd or wrong.',
    },
    moderation: {
      title: 'Moderation',
      body: 'There is no tolerance for abusive content or behavior. Sentences and photos are screened automatically, which sometimes refuses a harmless one. We may remove content and ban anyone who breaks the rules.',
    },
    credits: {
      title: 'Credits',
      body: 'Writing and listening are free. Credits pay for remixes, illustrations and video clips, which need Pro. Your balance resets every month to 25, or 250 with Pro. Credits don’t roll over and have no cash value. If something you paid credits for fails, they come back.',
    },
    subscription: {
      title: 'Pro',
      body: 'Pro is a subscription billed by your app store at the price shown before you buy. It renews until you cancel it in the store’s settings, and the store handles refunds. Deleting your data or the app doesn’t cancel it.',
    },
    warranty: {
      title: 'No guarantees',
      body: 'Balladry is provided as it is. Stories may go unfinished and the service may be interrupted or change. As far as the law allows, we aren’t liable for what other people write or for indirect losses. Your rights as a consumer are unaffected.',
    },
    ending: {
      title: 'Leaving',
      body: 'You can delete your data in Profile at any time. Your sentences stay in their stories, credited to “a stranger”.',
    },
  },
  privacy: {
    account: {
      title: 'Your account',
      body: 'You start as a guest, with a random identifier and an invented name. If you sign in, we keep your email address and use it only to send you sign-in codes. Other people see your display name and never your address.',
    },
    content: {
      title: 'What you add',
      body: 'We store your sentences, prompts, news links, likes, reports and blocks. We receive only the photo that you pick, and remove its location and other metadata. Everyone who can join its room can see it, so in an open room strangers can. When you paste a news link, our server opens that page to read its headline.',
    },
    listening: {
      title: 'What you play',
      body: 'We record the songs you play, skip and save, to rank the radio and to tune Auto-DJ to your taste.',
    },
    purchases: {
      title: 'Purchases',
      body: 'Your app store takes the payment, so we never see your card. We keep the subscription’s identifier and expiry date, check them with the store, and keep a history of your credits. If you delete your data, the identifier and that month’s remaining credits stay, with no link to you, so that the subscription can be restored.',
    },
    notifications: {
      title: 'Notifications',
      body: 'If you turn them on, we keep your device’s notification token and send them through Apple or Google. They never contain a hidden sentence.',
    },
    diagnostics: {
      title: 'Crashes and abuse',
      body: 'When the app crashes, a report goes to Bugsnag with the device model, the app version and where the code failed, but no story text or email address. Our server uses your network address to limit abuse.',
    },
    sharing: {
      title: 'What we don’t do',
      body: 'We show no ads, sell no data and don’t track you across other apps. Narration, songs and artwork are made on our own servers: your writing is sent to no AI service.',
    },
    device: {
      title: 'On your phone',
      body: 'The app keeps your sign-in token in the phone’s secure storage. It also keeps your drafts, settings and stories you have opened, so that they work offline.',
    },
    deletion: {
      title: 'Deleting your data',
      body: 'Deleting your data in Profile removes your account, email address, notification token, listening history and photos. Your sentences stay in their stories, credited to “a stranger”, and so do the songs made from them. If your account was suspended, we keep a one-way fingerprint of your email address and a mark on your subscription, only so that the suspension still applies.',
    },
  },
  creditGroups: {
    art: 'Pictures and type',
    music: 'Music and voice',
    language: 'Words and judgement',
    software: 'Software',
  },
} as const;
