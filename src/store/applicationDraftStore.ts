import { z } from 'zod';
import { shallow } from 'zustand/shallow';

import type { Schemas } from '../api/types';
import type { CameraAdapter, SecureStorageAdapter, Unsubscribe } from '../services/adapters';
import { formatApplicationFields } from '../utils/applicationInput';
import { VEHICLE_TYPES } from '../utils/vehicleTypes';
import { createPersistedStore, createUserStore } from './createStore';
import { readSecureItem, writeSecureItem } from './secureItems';

const CNIC_KEY = 'applicationCnic';

/** `uri` is a file on the phone. `upload` is set once the server has the photo. */
const photoSchema = z.object({
  uri: z.string().optional(),
  upload: z.object({ id: z.string(), url: z.string() }).optional(),
});

const draftSchema = z.object({
  isStarted: z.boolean(),
  /** The text as she typed it, without the CNIC. */
  fields: z.object({
    name: z.string(),
    dob: z.string(),
    type: z.enum(VEHICLE_TYPES),
    make: z.string(),
    model: z.string(),
    colour: z.string(),
    plate: z.string(),
    year: z.string(),
  }),
  photo: photoSchema.optional(),
  selfie: photoSchema.optional(),
  /** Set while the camera or the photo library is open, when Android may kill the app. */
  pickingKind: z.enum(['photo', 'selfie']).optional(),
});

type Draft = z.infer<typeof draftSchema>;
export type DraftFields = Draft['fields'] & { cnic: string };

export const useApplicationDraftStore = createPersistedStore({
  name: 'applicationDraft',
  version: 1,
  schema: draftSchema,
  initialState: {
    isStarted: false,
    fields: {
      name: '',
      dob: '',
      type: 'car',
      make: '',
      model: '',
      colour: '',
      plate: '',
      year: '',
    },
  },
});

/** Apart from the draft, because the CNIC goes to secure storage and never to AsyncStorage. */
const useCnicStore = createUserStore({ cnic: '' });

export function getDraftFields(): DraftFields {
  return { ...useApplicationDraftStore.getState().fields, ...useCnicStore.getState() };
}

export function useDraftFields(): DraftFields {
  return { ...useApplicationDraftStore((draft) => draft.fields), ...useCnicStore() };
}

export function saveDraftFields(changes: Partial<DraftFields>) {
  const { cnic, ...fields } = { ...getDraftFields(), ...changes };
  useApplicationDraftStore.setState({ fields });
  useCnicStore.setState({ cnic });
}

/** Starts a draft with these values, unless one is already in progress. */
export function startDraft(
  fields: Partial<DraftFields>,
  photos: Pick<Draft, Schemas['UploadKind']> = {},
) {
  if (!useApplicationDraftStore.getState().isStarted) {
    useApplicationDraftStore.setState({ isStarted: true, ...photos });
    saveDraftFields(fields);
  }
}

/** Clears a draft that she started from `application` and left as it was. */
export function clearUnchangedDraft(application: Schemas['Application']) {
  const { photo, selfie } = useApplicationDraftStore.getState();
  if (
    photo?.upload?.id === application.photo.id &&
    selfie?.upload?.id === application.selfie.id &&
    shallow(getDraftFields(), formatApplicationFields(application))
  ) {
    clearDraft();
  }
}

export function clearDraft() {
  useApplicationDraftStore.setState(useApplicationDraftStore.getInitialState(), true);
  useCnicStore.setState({ cnic: '' });
}

/** Loads the CNIC of a stored draft. Secure storage can outlive the draft, as after a reinstall. */
export async function restoreDraftCnic(secureStorage: SecureStorageAdapter) {
  const cnic = await readSecureItem(secureStorage, CNIC_KEY);
  if (cnic && useApplicationDraftStore.getState().isStarted) {
    useCnicStore.setState({ cnic });
  } else if (cnic) {
    await writeSecureItem(secureStorage, CNIC_KEY, null);
  }
}

export function persistDraftCnic(secureStorage: SecureStorageAdapter): Unsubscribe {
  return useCnicStore.subscribe(({ cnic }, previous) => {
    if (cnic !== previous.cnic) {
      void writeSecureItem(secureStorage, CNIC_KEY, cnic);
    }
  });
}

/** Deletes the file of a photo once it leaves the draft, as on submission or sign-out. */
export function deleteReplacedPhotos(camera: CameraAdapter): Unsubscribe {
  return useApplicationDraftStore.subscribe((draft, previous) => {
    for (const kind of ['photo', 'selfie'] as const) {
      const uri = previous[kind]?.uri;
      if (uri && uri !== draft[kind]?.uri) {
        camera.deletePhoto({ uri }).catch(console.warn);
      }
    }
  });
}
