export const performance = {
  title: 'Performance',
  earlierWeek: 'Earlier week',
  laterWeek: 'Later week',
  tripCount_one: '{{count}} trip, after commission',
  tripCount_other: '{{count}} trips, after commission',
  noTrips: 'No completed trips',
  dayEarnings: '{{day}}, {{amount}}',
  noData: 'nothing to count yet',
  trips: 'My trips',
  tripsDetail: 'Routes, fares and earnings',
  explanations: 'How we count',
  figures: {
    earnings: {
      label: 'Earnings',
      explanation: 'Your fares less commission, plus bonuses. Tap a bar to see that day.',
    },
    rating: {
      label: 'Rating',
      explanation: 'The average of the stars that passengers gave you in the week.',
    },
    acceptance: {
      label: 'Acceptance',
      explanation:
        'How many of your offers passengers accepted. Ignoring a request never counts against you.',
    },
    completion: {
      label: 'Completion',
      explanation:
        'How many of your matched trips you completed. We leave out those that the passenger cancelled or missed, and those cancelled for safety.',
    },
  },
  bonus: {
    section: 'Bonus',
    remaining_one: '{{count}} more trip to go',
    remaining_other: '{{count}} more trips to go',
    starts: 'Starts on {{date}}',
    paid: 'Paid to your wallet',
    missed: 'This bonus has ended',
    none: 'No bonus for this week',
    noneDetail: 'When there is one, your progress shows here.',
  },
};
