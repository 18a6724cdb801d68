export const help = {
  title: 'Help',
  emergency: { title: 'In danger now?', detail: 'Police answer on 15', call: 'Call 15' },
  callHelpline: 'Call helpline',
  helplineDetail: 'Open day and night',
  messageUs: 'Message us',
  messageDetail: 'On WhatsApp',
  whatsapp: {
    general: 'Assalam o alaikum, I need help with Saheli.',
    trip: 'Assalam o alaikum, I need help with my Saheli trip {{reference}}.',
    report: 'Assalam o alaikum, I need help with my Saheli report {{reference}}.',
  },
  fallback: {
    callFailed: 'This phone could not start the call. You can dial the number yourself.',
    whatsappFailed: 'This phone could not open WhatsApp. You can message the number yourself.',
    copy: 'Copy number',
    copied: 'Number copied',
  },
  reportDetail: 'About a trip, a payment or the app',
  myReportsDetail: 'Follow your reports and our replies',
  commonQuestions: 'Common questions',
  questions: {
    noCode: {
      question: 'I did not get my code',
      answer:
        'Check the number and your signal, then ask for a new code after a minute. A code works for 10 minutes. If it still does not come, call or message us.',
    },
    womenOnly: {
      question: 'Who can use Saheli?',
      answer:
        'Only women, as passengers and as captains. If a man is driving or waiting to ride, do not start the trip. Cancel it and choose that reason, and our team will look into it.',
    },
    fare: {
      question: 'How is my fare worked out?',
      answer:
        'A car starts at {{carBase}}, plus {{carPerKm}} a kilometre and {{carPerMinute}} a minute, and costs at least {{carMinimum}}. A rickshaw starts at {{rickshawBase}} and costs at least {{rickshawMinimum}}. You pay the fare you accepted, in cash, even if the road is slow.',
    },
    captainChecks: {
      question: 'How are captains checked?',
      answer:
        'Our team looks at every captain’s CNIC number, photo, live selfie and vehicle details before her first trip. She must be at least {{minimumCaptainAge}}. Before you get in, match the plate and ask her for your trip code.',
    },
    noOffers: {
      question: 'Why did nobody reply to my request?',
      answer:
        'Your request goes to captains within {{matchRadius}} and stays open for {{requestDuration}}. At busy times, raising your offer or trying the other vehicle helps.',
    },
    lostItem: {
      question: 'I left something in the car',
      answer:
        'Open the trip in My Rides, tap Report a problem and choose Lost item. We will contact your captain and reply in My reports.',
    },
    privacy: {
      question: 'Who can see my phone number?',
      answer:
        'Only Saheli’s support team. Passengers and captains never see each other’s numbers; they talk through the chat in the app.',
    },
    commission: {
      question: 'How much commission do I pay?',
      answer:
        'You keep the cash that the passenger pays. When a trip is completed, {{commissionPercent}}% of the fare is taken from your wallet. A cancelled trip has no commission.',
    },
    goingOnline: {
      question: 'Why can I not go online?',
      answer:
        'You need an approved application, location turned on and at least {{minimumBalance}} in your wallet. After three cancellations in one day, you have to wait 30 minutes.',
    },
    topup: {
      question: 'How do I top up my wallet?',
      answer:
        'Open Wallet, tap Top up and choose an amount from {{minimumTopup}} to {{maximumTopup}}. Then approve the payment on your phone. Your balance changes only when the payment is confirmed.',
    },
    noShow: {
      question: 'My passenger did not come',
      answer:
        'Tap “I have arrived” and send her a message. After {{noShowWait}} you can cancel because she did not come, and it does not count against you.',
    },
    unpaid: {
      question: 'My passenger did not pay',
      answer:
        'When you complete the trip, say that you were not paid. That opens a report, and our team will follow it up with you.',
    },
    suspension: {
      question: 'How do I get my account back?',
      answer:
        'Tap Report a problem, choose My account and tell us what happened. Our team will read it and reply in My reports.',
    },
  },
  suspended: {
    title: 'Your account is suspended',
    message: 'You cannot book or give rides for now. If you think this is a mistake, write to us.',
    reason: 'Reason',
    appeal: 'Write to support',
    helpDetail: 'Helpline, WhatsApp and your reports',
  },
};
