import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { ApiClient, Schemas } from './apiClient';

async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
}

export function fillProfileStep(page: Page, t: TFunction, cnic = '35202-7654321-8') {
  return fillFields(page, {
    [t('onboarding.profile.cnic')]: cnic,
    [t('onboarding.profile.dob')]: '14.08.1993',
  });
}

export function fillVehicleStep(page: Page, t: TFunction) {
  return fillFields(page, {
    [t('onboarding.vehicle.make')]: 'Suzuki',
    [t('onboarding.vehicle.model')]: 'Mehran',
    [t('onboarding.vehicle.colour')]: 'White',
    [t('onboarding.vehicle.year')]: '2018',
    [t('onboarding.vehicle.plate')]: 'leb 18 7731',
  });
}

/** Submits her existing application again, with `changes`. */
export async function resubmitApplication(
  captain: ApiClient,
  changes: Partial<Schemas['ApplicationInput']>,
) {
  const { name, cnic, dob, vehicle, photo, selfie } =
    await captain.get<Schemas['Application']>('/captain/application');
  const input = { name, cnic, dob, vehicle, photoId: photo.id, selfieId: selfie.id, ...changes };
  return captain.put('/captain/application', input);
}
