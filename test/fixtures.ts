import type {
  Config,
  Location,
  Message,
  Offer,
  Report,
  RideRequest,
  Schemas,
  ServerState,
  Trip,
  User,
} from '../src/api/types';

export const PICKUP: Location = { lat: 33.7112, lng: 73.0403, address: 'F-8 Markaz' };
export const DROPOFF: Location = { lat: 33.6425, lng: 72.993, address: 'NUST, H-12' };

/** Returns the ISO timestamp `offsetS` seconds from now, on the fake clock. */
export function buildTimestamp(offsetS = 0): string {
  return new Date(Date.now() + offsetS * 1000).toISOString();
}

export function buildConfig(overrides: Partial<Config> = {}): Config {
  return {
    helplinePhone: '+923800000900',
    whatsappPhone: '+923800000901',
    channels: ['sms', 'whatsapp'],
    walletProviders: ['jazzcash', 'easypaisa'],
    fareRates: {
      car: { base: 100, perKm: 30, perMinute: 3, minimum: 150 },
      rickshaw: { base: 60, perKm: 18, perMinute: 1.8, minimum: 100 },
    },
    commissionPercent: 10,
    minimumBalance: 200,
    minimumTopup: 100,
    maximumTopup: 25_000,
    minimumCaptainAge: 21,
    matchRadiusM: 5000,
    offerDurationS: 30,
    requestDurationS: 180,
    noShowWaitS: 300,
    detourFactor: 1.35,
    speedKmh: 30,
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'passenger-1',
    phone: '+923800000001',
    name: 'Ayesha Khan',
    genderDeclared: 'female',
    roles: ['passenger'],
    activeRole: 'passenger',
    createdAt: '2026-01-05T09:00:00Z',
    ...overrides,
  };
}

/** The state of a passenger with no ride in progress. */
export function buildState(overrides: Partial<ServerState> = {}): ServerState {
  return {
    serverTime: buildTimestamp(),
    user: buildUser(),
    offers: [],
    unreadReportCount: 0,
    ...overrides,
  };
}

/** The state of an approved captain who is offline. */
export function buildCaptainState(
  captain: Partial<Schemas['CaptainState']> = {},
  overrides: Partial<ServerState> = {},
): ServerState {
  return buildState({
    user: buildUser({
      id: 'captain-1',
      phone: '+923800000011',
      name: 'Sana Malik',
      roles: ['passenger', 'captain'],
      activeRole: 'captain',
    }),
    captain: {
      status: 'approved',
      vehicleType: 'car',
      online: false,
      balance: 1500,
      todayEarnings: 0,
      ...captain,
    },
    ...overrides,
  });
}

export function buildReviewerState(): ServerState {
  return buildState({
    user: buildUser({
      id: 'reviewer-1',
      name: 'Nadia Farooq',
      roles: ['passenger', 'reviewer'],
      activeRole: 'reviewer',
    }),
  });
}

export function buildCaptainSummary(
  overrides: Partial<Schemas['CaptainSummary']> = {},
): Schemas['CaptainSummary'] {
  return {
    id: 'captain-1',
    name: 'Sana Malik',
    ratingAvg: 4.9,
    ratingCount: 120,
    vehicle: {
      type: 'car',
      make: 'Suzuki',
      model: 'Alto',
      colour: 'White',
      plate: 'ABC-482',
      year: 2020,
    },
    ...overrides,
  };
}

export function buildRequest(overrides: Partial<RideRequest> = {}): RideRequest {
  return {
    id: 'request-1',
    pickup: PICKUP,
    dropoff: DROPOFF,
    pickupNote: '',
    vehicleType: 'car',
    distanceM: 10_000,
    durationS: 1200,
    estimateFare: 460,
    offeredFare: 500,
    maximumFare: 690,
    status: 'open',
    createdAt: buildTimestamp(),
    expiresAt: buildTimestamp(180),
    ...overrides,
  };
}

export function buildRequestCard(
  overrides: Partial<Schemas['RequestCard']> = {},
): Schemas['RequestCard'] {
  return {
    id: 'request-1',
    pickup: { ...PICKUP, address: 'F-8' },
    dropoff: { ...DROPOFF, address: 'H-12' },
    vehicleType: 'car',
    distanceM: 10_000,
    durationS: 1200,
    pickupDistanceM: 1200,
    offeredFare: 500,
    minimumPrice: 368,
    maximumPrice: 920,
    expiresAt: buildTimestamp(180),
    ...overrides,
  };
}

export function buildOffer(overrides: Partial<Offer> = {}): Offer {
  return {
    id: 'offer-1',
    requestId: 'request-1',
    captain: buildCaptainSummary(),
    price: 500,
    etaS: 180,
    status: 'sent',
    createdAt: buildTimestamp(),
    expiresAt: buildTimestamp(30),
    ...overrides,
  };
}

export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    id: 'trip-1',
    requestId: 'request-1',
    status: 'heading',
    passenger: { id: 'passenger-1', name: 'Ayesha Khan' },
    captain: buildCaptainSummary(),
    pickup: PICKUP,
    dropoff: DROPOFF,
    code: '4827',
    distanceM: 10_000,
    durationS: 1200,
    fare: 500,
    commission: 50,
    unreadMessageCount: 0,
    isShared: false,
    ratingSkipCount: 0,
    createdAt: buildTimestamp(),
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: 'message-1',
    tripId: 'trip-1',
    senderId: 'captain-1',
    body: 'I am 3 minutes away.',
    sentAt: buildTimestamp(),
    ...overrides,
  };
}

export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    id: 'report-1',
    reference: 'R-1048',
    category: 'lost_item',
    source: 'form',
    status: 'open',
    description: 'I left a brown wallet on the back seat.',
    hasUnreadReply: false,
    createdAt: buildTimestamp(),
    ...overrides,
  };
}
