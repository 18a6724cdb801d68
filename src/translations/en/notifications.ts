export const notifications = {
  channelName: 'Rides and messages',
  amount: 'Fare: {{amount}}.',
  kinds: {
    request: { title: 'New ride request', body: 'A passenger near you needs a ride.' },
    offer: { title: 'A captain replied', body: 'Open Saheli to see her offer before it expires.' },
    match: { title: 'Your offer was accepted', body: 'Head to the pickup now.' },
    arrival: { title: 'Your captain has arrived', body: 'Check her number plate and trip code.' },
    message: { title: 'New message', body: 'You have a message about your trip.' },
    trip_cancelled: { title: 'Your trip was cancelled', body: 'Open Saheli to see what is next.' },
    report_reply: { title: 'Saheli support replied', body: 'Open your report to read the reply.' },
    application_reviewed: {
      title: 'Your application was reviewed',
      body: 'Open Saheli to see the result.',
    },
    sos: { title: 'SOS alert', body: 'A woman needs help now. Open the report.' },
  },
};
