import type { CameraAdapter } from '../services/adapters';
import { useApplicationDraftStore } from '../store/applicationDraftStore';
import { createUserStore } from '../store/createStore';
import { ApiError } from './ApiError';
import { api } from './client';
import type { Schemas } from './types';

const UPLOAD_TIMEOUT_MS = 120_000;

type UploadKind = Schemas['UploadKind'];

type Transfer = {
  uri: string;
  result: Promise<Schemas['Upload']>;
  /** From 0 to 1. */
  progress: number;
  error?: unknown;
};

/** The latest upload of each kind. It continues while she fills in the next step. */
export const useTransferStore = createUserStore<Partial<Record<UploadKind, Transfer>>>({});

function updateTransfer(kind: UploadKind, uri: string, changes: Partial<Transfer>) {
  const transfer = useTransferStore.getState()[kind];
  if (transfer?.uri === uri) {
    useTransferStore.setState({ [kind]: { ...transfer, ...changes } });
  }
}

async function sendPhoto(camera: CameraAdapter, kind: UploadKind, uri: string) {
  const body = new FormData();
  body.append('kind', kind);
  await camera.appendPhoto(body, 'file', { uri });
  return api.post('/uploads', {
    body,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => updateTransfer(kind, uri, { progress }),
  });
}

function startTransfer(camera: CameraAdapter, kind: UploadKind, uri: string) {
  const result = sendPhoto(camera, kind, uri).then(
    (upload) => {
      // She may have replaced the photo or discarded the draft meanwhile.
      if (useApplicationDraftStore.getState()[kind]?.uri === uri) {
        useApplicationDraftStore.setState({ [kind]: { uri, upload } });
      }
      if (useTransferStore.getState()[kind]?.uri === uri) {
        useTransferStore.setState({ [kind]: undefined });
      }
      return upload;
    },
    (error: unknown) => {
      updateTransfer(kind, uri, { error });
      throw error;
    },
  );
  useTransferStore.setState({ [kind]: { uri, result, progress: 0 } });
  return result;
}

/** Returns the upload of a draft photo. It sends the photo unless that is done or in progress. */
export async function uploadDraftPhoto(camera: CameraAdapter, kind: UploadKind) {
  const { uri, upload } = useApplicationDraftStore.getState()[kind] ?? {};
  if (upload) {
    return upload;
  }
  if (!uri) {
    const message = `draft has no ${kind}`;
    throw new ApiError({ code: 'PHOTO_NOT_FOUND', field: `${kind}Id`, message });
  }
  const transfer = useTransferStore.getState()[kind];
  return transfer?.uri === uri && !transfer.error
    ? transfer.result
    : startTransfer(camera, kind, uri);
}
