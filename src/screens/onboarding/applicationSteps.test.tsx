import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildApplication, buildUpload } from '../../../test/applicationFixtures';
import { createFakeAdapters } from '../../../test/fakeAdapters';
import { fakeApi } from '../../../test/fakeApi';
import { renderApp, restartApp } from '../../../test/renderApp';
import { fillField, pressButton } from '../../../test/userActions';
import type { ApplicationStep } from '../../components/application/useApplicationSteps';
import { navigationRef } from '../../navigation/navigationRef';
import { startDraft } from '../../store/applicationDraftStore';
import { clearSession } from '../../store/sessionStore';
import { formatApplicationFields } from '../../utils/applicationInput';

const PROFILE = { 'CNIC number': '35202-1234567-8', 'Date of birth': '14/8/1993' };
const VEHICLE = {
  Make: 'Suzuki',
  Model: 'Alto',
  Colour: 'White',
  Year: '2020',
  'Number plate': 'abc 482',
};

function acceptUploads() {
  fakeApi.on('post', '/uploads', ({ body }) => buildUpload(`${String(body.get('kind'))}-1`));
}

beforeEach(() => {
  acceptUploads();
  fakeApi.on('put', '/captain/application', buildApplication());
});

async function fillFields(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await fillField(label, value);
  }
}

async function openProfileStep() {
  const adapters = await renderApp({ route: ['Onboarding'] });
  await pressButton('Start application');
  return adapters;
}

/** Opens a step of a draft that is complete, apart from `missingKind`. */
function openDraftAt(
  step: ApplicationStep,
  missingKind?: 'selfie',
  adapters = createFakeAdapters(),
) {
  startDraft(formatApplicationFields(buildApplication()), {
    photo: { upload: buildUpload('photo-1') },
    selfie: missingKind ? undefined : { uri: 'file:///selfie.jpg' },
  });
  return renderApp({ adapters, route: [step] });
}

async function submitDraft() {
  await openDraftAt('ApplicationSummary');
  await pressButton('Send for review');
}

describe('submission', () => {
  it('sends the clean values of every step and shows the pending status', async () => {
    await openProfileStep();
    await pressButton('Choose photo');
    await fillFields(PROFILE);
    await pressButton('Continue');
    await fillFields(VEHICLE);
    await pressButton('Continue');
    await pressButton('Take selfie');
    await pressButton('Continue');

    await pressButton('Send for review');

    expect(await screen.findByText('Your application is pending')).toBeOnTheScreen();
    expect(fakeApi.getRequests('put', '/captain/application')[0]?.body).toEqual({
      name: 'Ayesha Khan',
      cnic: '3520212345678',
      dob: '1993-08-14',
      photoId: 'photo-1',
      selfieId: 'selfie-1',
      vehicle: buildApplication().vehicle,
    });
    expect(fakeApi.getRequests('post', '/uploads')).toHaveLength(2);
  });

  it('returns to the CNIC field when the server refuses the CNIC', async () => {
    fakeApi.fail('put', '/captain/application', 'CNIC_TAKEN', { field: 'cnic' });

    await submitDraft();

    expect(await screen.findByText(/Another captain uses this CNIC/)).toBeOnTheScreen();
    expect(screen.getByLabelText('CNIC number')).toHaveDisplayValue('35202-1234567-8');
  });

  it('asks for a new selfie when the server no longer has it', async () => {
    fakeApi.fail('put', '/captain/application', 'PHOTO_NOT_FOUND', { field: 'selfieId' });

    await submitDraft();

    expect(await screen.findByRole('button', { name: 'Take selfie' })).toBeOnTheScreen();
  });

  it('leaves her where she is when it succeeds after she has left', async () => {
    const resolvers: ((application: ReturnType<typeof buildApplication>) => void)[] = [];
    fakeApi.on(
      'put',
      '/captain/application',
      () => new Promise((resolve) => resolvers.push(resolve)),
    );
    await submitDraft();
    await waitFor(() => expect(resolvers).toHaveLength(1));
    await pressButton('Back');

    await act(async () => resolvers[0]?.(buildApplication()));

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('keeps the summary when the network fails', async () => {
    fakeApi.fail('put', '/captain/application', 'NETWORK');

    await submitDraft();

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByText('35202-1234567-8')).toBeOnTheScreen();
  });
});

describe('validation', () => {
  it('shows the errors of the profile step', async () => {
    await openProfileStep();
    await fillFields({ 'CNIC number': '35202-123', 'Date of birth': '31.02.1993' });

    await pressButton('Continue');

    expect(await screen.findByText(/A CNIC has 13 digits/)).toBeOnTheScreen();
    expect(screen.getByText(/day, month and year of your birth/)).toBeOnTheScreen();
    expect(screen.getByText('Add a profile photo.')).toBeOnTheScreen();
  });

  it('shows the errors of the vehicle step', async () => {
    await openDraftAt('ApplicationVehicle');
    await fillFields({ Year: '18', 'Number plate': '482' });

    await pressButton('Continue');

    expect(await screen.findByText(/year the vehicle was made/)).toBeOnTheScreen();
    expect(screen.getByText(/plate as it is written/)).toBeOnTheScreen();
  });
});

describe('draft', () => {
  it('survives a restart', async () => {
    const adapters = await openProfileStep();
    await fillFields(PROFILE);

    await restartApp(adapters);
    await act(async () => navigationRef.navigate('Onboarding'));
    await pressButton('Continue application');

    expect(screen.getByLabelText('CNIC number')).toHaveDisplayValue('35202-1234567-8');
    expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue('14/8/1993');
  });

  it('keeps the CNIC out of AsyncStorage', async () => {
    await openProfileStep();

    await fillFields(PROFILE);

    const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(stored).toContain(PROFILE['Date of birth']);
    expect(stored).not.toContain(PROFILE['CNIC number']);
  });

  it('recovers the selfie after a restart during camera use', async () => {
    const adapters = await openDraftAt('ApplicationSelfie', 'selfie');
    adapters.camera.takeSelfie.mockReturnValue(new Promise(() => {}));
    adapters.camera.getPendingPhoto.mockResolvedValue({ uri: 'file:///recovered.jpg' });
    await pressButton('Take selfie');

    await restartApp(adapters);

    expect(await screen.findByText('Selfie uploaded')).toBeOnTheScreen();
  });

  it('removes the CNIC from the phone on sign-out', async () => {
    const { secureStorage } = await openProfileStep();
    await fillFields(PROFILE);
    expect(await secureStorage.getItem('applicationCnic')).toBe('35202-1234567-8');

    await act(async () => clearSession());

    expect(await secureStorage.getItem('applicationCnic')).toBeNull();
  });

  it('deletes its photos from the phone once it is submitted', async () => {
    const { camera } = await openDraftAt('ApplicationSummary');

    await pressButton('Send for review');

    await screen.findByText('Your application is pending');
    expect(camera.deletePhoto.mock.calls).toEqual([[{ uri: 'file:///selfie.jpg' }]]);
  });

  it('is discarded after a confirmation', async () => {
    const { secureStorage } = await openProfileStep();
    await fillFields(PROFILE);

    await pressButton('Discard draft');
    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'Start application' })).toBeOnTheScreen();
    expect(await secureStorage.getItem('applicationCnic')).toBeNull();
  });
});

describe('photos', () => {
  it('shows the progress of an upload', async () => {
    fakeApi.on('post', '/uploads', () => new Promise(() => {}));
    await openProfileStep();

    await pressButton('Choose photo');

    expect(
      await screen.findByRole('progressbar', { name: 'Uploading your photo' }),
    ).toBeOnTheScreen();
  });

  it('retries a failed upload without asking for the photo again', async () => {
    fakeApi.fail('post', '/uploads', 'NETWORK');
    const { camera } = await openProfileStep();
    await pressButton('Choose photo');
    await screen.findByText('Your photo is not uploaded');
    acceptUploads();

    await pressButton('Try again');

    expect(await screen.findByText('Photo uploaded')).toBeOnTheScreen();
    expect(camera.pickPhoto).toHaveBeenCalledTimes(1);
  });

  it('blocks the selfie and links to the settings when the camera is denied', async () => {
    const adapters = createFakeAdapters();
    adapters.camera.setPermission('undetermined', 'denied');
    await openDraftAt('ApplicationSelfie', 'selfie', adapters);

    await pressButton('Take selfie');
    await pressButton('Open settings');

    await waitFor(() => expect(adapters.links.openSettings).toHaveBeenCalled());
    expect(adapters.camera.takeSelfie).not.toHaveBeenCalled();
    expect(screen.queryByRole('button', { name: 'Continue' })).not.toBeOnTheScreen();
  });
});
