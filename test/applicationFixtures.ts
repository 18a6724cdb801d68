import type { Schemas } from '../src/api/types';
import { fakeApi } from './fakeApi';
import { buildCaptainSummary, buildTimestamp } from './fixtures';

export function buildUpload(id: string): Schemas['Upload'] {
  return { id, url: `/uploads/${id}` };
}

export function buildApplication(
  overrides: Partial<Schemas['Application']> = {},
): Schemas['Application'] {
  return {
    name: 'Sana Malik',
    cnic: '3520212345678',
    dob: '1993-08-14',
    photo: buildUpload('stored-photo'),
    selfie: buildUpload('stored-selfie'),
    vehicle: buildCaptainSummary().vehicle,
    status: 'pending',
    submittedAt: buildTimestamp(-600),
    ...overrides,
  };
}

export function acceptUserUpdates() {
  fakeApi.on('patch', '/me', ({ body }) => {
    fakeApi.updateState({ user: { ...fakeApi.state.user, ...body } });
    return fakeApi.state.user;
  });
}
