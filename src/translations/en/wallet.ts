export const wallet = {
  title: 'Wallet',
  balance: 'Balance',
  keepMinimum: 'Keep at least {{amount}} to go online.',
  belowMinimum: 'You need {{amount}} more to go online.',
  topUp: 'Top up',
  providers: { jazzcash: 'JazzCash', easypaisa: 'Easypaisa' },
  types: { topup: 'Top-up', commission: 'Commission', bonus: 'Bonus', adjustment: 'Adjustment' },
  statuses: { pending: 'Pending', failed: 'Failed' },
  providerTopup: '{{provider}} top-up',
  trip: 'Trip {{reference}}',
  unpaidDetail: '{{amount}} · {{reason}}',
  approveOnPhone: 'Approve on your phone',
  noApplication: {
    title: 'Apply first',
    message: 'Your wallet opens once you send your captain application.',
  },
  empty: {
    title: 'Nothing here yet',
    message: 'Your top-ups, trip commissions and bonuses will be listed here.',
  },
  topup: {
    title: 'Top up your wallet',
    balance: 'Your balance is {{amount}}',
    offline: 'You are offline. Connect to top up.',
    amount: 'Amount',
    amountHint: 'From {{minimum}} to {{maximum}}.',
    presets: 'Common amounts',
    provider: 'Pay with',
    phone: '{{provider}} number',
    phoneHint: 'The payment request goes to this number.',
    cnic: 'Last 6 digits of CNIC',
    cnicHint: 'Of the person who owns this JazzCash account. We do not save them.',
    cnicInvalid: 'Enter the last 6 digits of the account owner’s CNIC.',
    submit: 'Top up {{amount}}',
  },
  receipt: {
    pending: {
      title: 'Approve it on your phone',
      message:
        'Open the request from {{provider}} and enter your PIN there. We add the money as soon as {{provider}} confirms it.',
    },
    success: { title: 'Money added', message: '{{provider}} confirmed your payment.' },
    time: 'Time',
    reference: 'Reference',
    balance: 'Balance now',
    leave: 'Check later',
    report: 'Report a problem',
    reportDraft: 'My top-up of {{amount}} failed. Its reference is {{reference}}.',
  },
  failures: {
    insufficient_funds: {
      title: 'Not enough balance',
      message:
        'Your {{provider}} account has less than this. Add money to it, or try a smaller amount.',
    },
    account_not_found: {
      title: 'Account not found',
      message: 'This number has no active {{provider}} account. Check the details and try again.',
    },
    limit_exceeded: {
      title: 'Over your limit',
      message:
        'This is more than your {{provider}} account allows right now. Try a smaller amount.',
    },
    wrong_pin: {
      title: 'Wrong PIN',
      message: '{{provider}} did not accept the PIN. If it is locked, reset it with {{provider}}.',
    },
    cancelled: {
      title: 'Payment cancelled',
      message: 'The request was declined on the phone. Nothing was taken.',
    },
    expired: {
      title: 'Not confirmed in time',
      message:
        'If money left your {{provider}} account, do not pay again. We keep checking, and add it when {{provider}} confirms it.',
    },
    amount_mismatch: {
      title: 'Amount does not match',
      message:
        '{{provider}} reported a different amount. Report it to us, and we will add what you paid.',
    },
    provider_error: {
      title: 'Did not go through',
      message: '{{provider}} could not complete this payment. Please try again in a few minutes.',
    },
  },
};
