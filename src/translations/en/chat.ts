export const chat = {
  open: 'Chat',
  openUnread: 'Chat, {{unread}} unread',
  passenger: 'Your passenger',
  message: 'Message',
  offline: 'You are offline. We will send your messages later.',
  readOnly: 'This trip has ended, so the chat is closed.',
  empty: {
    title: 'No messages',
    active: 'Write to her here. Your phone number stays private.',
    ended: 'Nobody wrote during this trip.',
  },
  quickReplies: {
    here: 'I am here',
    coming: 'Coming in 2 minutes',
    where: 'Where are you?',
    thanks: 'Thank you',
    onMyWay: 'On my way',
    arrived: 'I am at the pickup',
    traffic: 'I am in traffic',
  },
};
