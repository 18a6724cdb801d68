import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { buildApplication } from '../test/applicationFixtures';
import { buildSavedPlace, stubBookingApi } from '../test/booking';
import { fakeApi } from '../test/fakeApi';
import {
  buildCaptainState,
  buildCaptainSummary,
  buildMessage,
  buildOffer,
  buildReport,
  buildRequest,
  buildRequestCard,
  buildReviewerState,
  buildState,
  buildTimestamp,
  buildTrip,
  buildUser,
} from '../test/fixtures';
import { renderApp } from '../test/renderApp';
import { buildReviewCase, buildReviewReport, buildSosReport } from '../test/reviewFixtures';
import { pressButton } from '../test/userActions';
import { buildPerformance, buildTopup, ENDED_BONUS } from '../test/walletFixtures';

type Element = typeof screen.root;
type LaunchOptions = NonNullable<Parameters<typeof renderApp>[0]>;

const STATE_BUILDERS = {
  signedOut: () => null,
  newUser: () => buildState({ user: buildUser({ activeRole: undefined }) }),
  suspended: () => buildState({ user: buildUser({ suspensionReason: 'Unpaid fares' }) }),
  passenger: buildState,
  offered: () => buildState({ request: buildRequest(), offers: [buildOffer()] }),
  onTrip: () => buildState({ trip: buildTrip() }),
  captain: buildCaptainState,
  onlineCaptain: () => buildCaptainState({ online: true, lastPingAt: buildTimestamp() }),
  drivingCaptain: () => buildCaptainState({ online: true }, { trip: buildTrip() }),
  reviewer: buildReviewerState,
};

type ScreenCase = Pick<LaunchOptions, 'tab' | 'route'> & {
  name: string;
  state?: keyof typeof STATE_BUILDERS;
  /** The buttons that lead from the launch screen to this one. */
  buttons?: (string | RegExp)[];
  /** A text that appears once the screen has loaded. */
  loadedText: string | RegExp;
};

const CONTROL_ROLES = /^(button|checkbox|link|radio|switch|tab)$/;
const NON_BLANK = /\S/;

const tripId = 'trip-2';

const SCREENS: ScreenCase[] = [
  { name: 'sign-in', state: 'signedOut', loadedText: 'Send code' },
  { name: 'role choice', state: 'newUser', loadedText: 'Welcome to Saheli' },
  { name: 'suspension', state: 'suspended', loadedText: 'Unpaid fares' },

  { name: 'passenger home', loadedText: 'Campus' },
  { name: 'place search', buttons: ['Where to?'], loadedText: 'Choose on the map' },
  { name: 'map pin', route: ['MapPin', { target: 'dropoff' }], loadedText: 'Confirm drop-off' },
  { name: 'fare preview', buttons: [/Campus/], loadedText: /^Book for/ },
  {
    name: 'saved place form',
    route: ['SavedPlaceForm', { place: buildSavedPlace(), isNew: false }],
    loadedText: 'Remove place',
  },
  { name: 'offers', state: 'offered', loadedText: 'Decline' },
  { name: 'passenger trip', state: 'onTrip', loadedText: 'Share trip' },
  { name: 'chat', state: 'onTrip', buttons: ['Chat'], loadedText: buildMessage().body },
  { name: 'SOS', state: 'onTrip', buttons: ['SOS'], loadedText: 'Alert Saheli' },
  {
    name: 'cancellation',
    state: 'onTrip',
    buttons: ['Cancel ride'],
    loadedText: 'My plans changed',
  },
  { name: 'rating', route: ['Rate', { tripId }], loadedText: 'Send rating' },
  { name: 'ride history', tab: 'MyRides', loadedText: 'Completed' },
  { name: 'trip detail', route: ['TripDetail', { tripId }], loadedText: 'Book again' },
  { name: 'help', tab: 'Help', loadedText: /R-1048/ },
  { name: 'report form', route: ['ReportForm'], loadedText: 'Send report' },
  { name: 'report list', route: ['MyReports'], loadedText: /R-1048/ },
  {
    name: 'report thread',
    route: ['ReportThread', { reportId: 'report-1' }],
    loadedText: /R-1048/,
  },
  { name: 'passenger profile', tab: 'Profile', loadedText: 'Sign out' },

  { name: 'application profile', route: ['ApplicationProfile'], loadedText: 'CNIC number' },
  { name: 'application vehicle', route: ['ApplicationVehicle'], loadedText: 'Number plate' },
  { name: 'application selfie', route: ['ApplicationSelfie'], loadedText: 'Take selfie' },
  {
    name: 'application status',
    state: 'captain',
    route: ['Onboarding'],
    loadedText: 'You are approved',
  },
  { name: 'offline captain home', state: 'captain', loadedText: 'Go online' },
  { name: 'request cards', state: 'onlineCaptain', loadedText: /^Accept Rs/ },
  { name: 'captain trip', state: 'drivingCaptain', loadedText: 'I have arrived' },
  { name: 'wallet', state: 'captain', tab: 'Wallet', loadedText: 'JazzCash top-up' },
  { name: 'top-up form', state: 'captain', route: ['Topup'], loadedText: 'Last 6 digits of CNIC' },
  { name: 'performance', state: 'captain', tab: 'Performance', loadedText: /^5 trips/ },
  { name: 'captain profile', state: 'captain', tab: 'Profile', loadedText: 'My trips' },

  { name: 'report queue', state: 'reviewer', loadedText: 'Call her' },
  {
    name: 'review case',
    state: 'reviewer',
    route: ['ReviewCase', { reportId: 'report-1' }],
    loadedText: 'People',
  },
  { name: 'captain queue', state: 'reviewer', tab: 'Captains', loadedText: 'Sana Malik' },
  {
    name: 'captain review',
    state: 'reviewer',
    route: ['ReviewCaptain', { captainId: 'captain-1' }],
    loadedText: 'Approve',
  },
  { name: 'bonus list', state: 'reviewer', tab: 'Bonuses', loadedText: 'Eid bonus' },
  { name: 'bonus form', state: 'reviewer', route: ['BonusForm'], loadedText: 'Save bonus' },
];

function stubApi() {
  const trip = buildTrip({ id: tripId, status: 'completed', endedAt: buildTimestamp() });
  const summary = {
    captain: buildCaptainSummary(),
    status: 'pending',
    isFlagged: false,
    submittedAt: buildTimestamp(),
  } as const;

  stubBookingApi();
  fakeApi.on('get', '/me/places', { items: [buildSavedPlace()] });
  fakeApi.on('get', '/trips', { items: [trip] });
  fakeApi.on('get', '/trips/{id}', trip);
  fakeApi.on('get', '/trips/{id}/messages', { items: [buildMessage()] });
  fakeApi.on('get', '/reports', { items: [buildReport({ hasUnreadReply: true })] });
  fakeApi.on('get', '/reports/{id}', { report: buildReport(), replies: [], canReply: true });
  fakeApi.on('get', '/captain/application', buildApplication({ status: 'approved' }));
  fakeApi.on('get', '/captain/requests', { items: [buildRequestCard()] });
  fakeApi.on('get', '/captain/performance', buildPerformance());
  fakeApi.on('get', '/wallet/transactions', { items: [buildTopup()] });
  fakeApi.on('get', '/review/reports', {
    items: [buildSosReport(), buildReviewReport()],
    counts: { urgent: 1, open: 2, inReview: 0 },
  });
  fakeApi.on('get', '/review/reports/{id}', buildReviewCase());
  fakeApi.on('get', '/review/captains', { items: [summary], counts: { pending: 1, flagged: 0 } });
  fakeApi.on('get', '/review/captains/{id}', {
    summary,
    application: buildApplication(),
    auditEntries: [],
  });
  fakeApi.on('get', '/review/bonuses', { items: [ENDED_BONUS] });
}

function isTextField(element: Element) {
  return String(element.type) === 'TextInput';
}

/** A scrim is pressable too, but opts out of accessibility because Close does the same. */
function isPressable({ type, props }: Element) {
  return typeof type === 'string' && 'onClick' in props && props.accessible !== false;
}

/** A screen reader treats an accessible element as a leaf, and cannot focus a control in it. */
function hasAccessibleAncestor({ parent }: Element): boolean {
  return (
    !!parent &&
    ((typeof parent.type === 'string' && parent.props.accessible) || hasAccessibleAncestor(parent))
  );
}

function describeElement(element: Element): string {
  const childTexts = element.children.map((child) =>
    typeof child === 'string' ? child : describeElement(child),
  );
  return childTexts.join('') || element.props['aria-label'] || '';
}

it.each(SCREENS)(
  'gives each control of the $name screen a role and a name',
  async ({ state = 'passenger', tab, route, buttons = [], loadedText }) => {
    stubApi();
    await renderApp({ state: STATE_BUILDERS[state](), tab, route });
    for (const button of buttons) {
      await pressButton(button);
    }
    await screen.findAllByText(loadedText);

    const controls = screen.UNSAFE_root.findAll(
      (element) =>
        (isPressable(element) || isTextField(element)) && !isHiddenFromAccessibility(element),
    );
    // React Native has no text field role: the native view reports its own.
    const namedControls = [
      ...screen.queryAllByRole(CONTROL_ROLES, { name: NON_BLANK }),
      ...screen.queryAllByLabelText(NON_BLANK).filter(isTextField),
    ];
    const unreachableControls = controls.filter(
      (control) => !namedControls.includes(control) || hasAccessibleAncestor(control),
    );

    expect(controls.length).toBeGreaterThan(0);
    expect(unreachableControls.map(describeElement)).toEqual([]);
  },
);
