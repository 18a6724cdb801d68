export const account = {
  settings: 'Settings',
  language: 'Language',
  savedPlaces: { title: 'Saved places', detail: 'Home, work and other places' },
  editName: { title: 'Edit name' },
  roles: {
    label: 'Use Saheli as',
    passenger: 'Passenger',
    captain: 'Captain',
    reviewer: 'Reviewer',
    leaveTitle: 'Leave captain mode?',
    leaveOnline: 'You will go offline and stop getting ride requests.',
    leaveUnapproved: 'You can come back to captain mode once your application is approved.',
    switch: 'Switch',
    switched: {
      passenger: 'You are now in passenger mode.',
      captain: 'You are now in captain mode.',
      reviewer: 'You are now in reviewer mode.',
    },
  },
  driving: {
    title: 'Driving',
    apply: 'Become a captain',
    applyDetail: 'Earn with your car or rickshaw',
    resumeDetail: 'What you filled in is saved',
    trips: 'My trips',
    details: {
      pending: 'Our team is checking it',
      approved: 'Change your vehicle or photo',
      rejected: 'See why, and send it again',
      suspended: 'Contact us from Help',
    },
  },
  notifications: {
    title: 'Notifications',
    on: { label: 'On', detail: 'Rides, messages and replies' },
    off: { label: 'Turn on', detail: 'You may miss a ride or a message' },
  },
  privacy: {
    title: 'Your data',
    detail: 'What we keep and who sees it',
    identity: {
      title: 'Your name and number',
      text: 'The woman you ride with sees your name, but never your phone number. Our support team uses your number to call you about a report.',
    },
    trips: {
      title: 'Your trips and places',
      text: 'We keep the route, fare and rating of each trip, and the places you save. A captain sees exact addresses only during the trip. Before and after it, she sees only the area.',
    },
    location: {
      title: 'Your location',
      text: 'A passenger’s location is used to set her pickup, and is sent with an SOS alert. A captain shares hers only while she is online or on a trip. We delete the path of a trip after 30 days, unless a report about it is still open.',
    },
    messages: {
      title: 'Your chats and reports',
      text: 'Our support team can read a trip’s chat only when that trip is reported, and each reading is recorded. The person you report never sees your report.',
    },
    captain: {
      title: 'If you drive',
      text: 'We keep your CNIC, date of birth, photos, vehicle and wallet history. Passengers see your profile photo, rating and vehicle. Only you and our support team see your CNIC and selfie.',
    },
    deletion: 'If you delete your account',
  },
  delete: {
    action: 'Delete account',
    title: 'Delete your account?',
    balance: 'Your wallet balance is {{amount}}',
    balanceLost: 'You cannot use it afterwards. Contact us from Help before you delete.',
    balanceOwed: 'This is commission that you have not paid yet.',
    erased:
      'We erase your name, number, CNIC, photos, places and what you wrote. This cannot be undone.',
    kept: 'Fares, dates and wallet amounts stay, without your name or addresses.',
    safetyReport:
      'While any safety report that involves an account is open, the account closes at once and its data is erased when the report closes.',
    suspension:
      'Deleting does not lift your suspension. We keep a scrambled form of your number and CNIC to recognise them.',
    confirm: 'Delete my account',
    keep: 'Keep my account',
    done: 'Your account is deleted.',
  },
};
