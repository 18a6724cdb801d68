import { account } from './account';
import { auth } from './auth';
import { bonuses } from './bonuses';
import { booking } from './booking';
import { captain } from './captain';
import { chat } from './chat';
import { common } from './common';
import { errors } from './errors';
import { help } from './help';
import { map } from './map';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { performance } from './performance';
import { places } from './places';
import { rating } from './rating';
import { reports } from './reports';
import { review } from './review';
import { reviewCaptains } from './reviewCaptains';
import { rides } from './rides';
import { shell } from './shell';
import { sos } from './sos';
import { trip } from './trip';
import { wallet } from './wallet';

export const en = {
  account,
  auth,
  bonuses,
  booking,
  captain,
  chat,
  common,
  errors,
  help,
  map,
  notifications,
  onboarding,
  performance,
  places,
  rating,
  reports,
  review,
  reviewCaptains,
  rides,
  shell,
  sos,
  trip,
  wallet,
};
