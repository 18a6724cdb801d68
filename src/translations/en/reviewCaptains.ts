export const reviewCaptains = {
  filter: 'Which captains to show',
  queues: { pending: 'Pending', flagged: 'Flagged', approved: 'Approved', suspended: 'Suspended' },
  empty: {
    pending: { title: 'No applications waiting', message: 'New ones appear here as they arrive.' },
    flagged: {
      title: 'No flagged captains',
      message: 'A captain appears here when her 14-day rating falls below 3.5.',
    },
    approved: { title: 'No approved captains yet', message: 'Those you approve appear here.' },
    suspended: {
      title: 'No suspended captains',
      message: 'A suspended captain stays here until she is reinstated.',
    },
  },
  recentRating: '{{rating}} in 14 days',
  noRatings: 'No ratings yet',
  ratings: { recent: '14 days', overall: 'All time', count: 'Ratings' },
  flaggedMessage: 'Flagged: her rating over the last 14 days is below 3.5.',
  oddCnic: {
    title: 'This CNIC ends in an odd digit',
    message: 'That usually means a man. It is not proof, so look at the photos with care.',
  },
  compareHint: 'Check that both show the same woman. Tap a photo to enlarge it.',
  enlarge: { photo: 'Enlarge the profile photo', selfie: 'Enlarge the selfie' },
  photosFailed: 'A photo did not load.',
  approve: {
    action: 'Approve',
    title: 'Approve {{name}}?',
    message: 'She will be able to go online and carry passengers.',
    confirm: 'Approve captain',
    done: '{{name}} is approved.',
  },
  reject: {
    action: 'Reject',
    title: 'Reject this application?',
    message: 'She will read this. Tell her what to fix.',
    confirm: 'Reject application',
    done: 'The application of {{name}} is rejected.',
  },
};
