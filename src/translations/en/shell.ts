export const shell = {
  tabs: {
    Home: 'Home',
    MyRides: 'My Rides',
    Wallet: 'Wallet',
    Performance: 'Performance',
    Help: 'Help',
    Reports: 'Reports',
    Captains: 'Captains',
    Bonuses: 'Bonuses',
    Profile: 'Profile',
  },
  unreadTab: '{{tab}}, {{unread}} unread',
  openProfile: 'Open your profile',
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Saheli?',
    message: 'You will need a new code to sign in again.',
    unsent_one: '{{count}} message, report or trip update is not sent yet. It will be lost.',
    unsent_other:
      '{{count}} messages, reports or trip updates are not sent yet. They will be lost.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your ride and your messages are safe. If you are in danger, call the police on 15.',
  },
};
