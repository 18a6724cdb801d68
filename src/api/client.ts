import { create, isAxiosError, type AxiosRequestConfig } from 'axios';

import { clearSession, useSessionStore } from '../store/sessionStore';
import { convertAxiosError, hasErrorCode } from './ApiError';
import type { paths } from './schema.gen';

const REQUEST_TIMEOUT_MS = 15_000;

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathFor<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: object } ? P : never;
}[keyof paths];

type Operation<M extends Method, P extends PathFor<M>> = paths[P][M];

type JsonContent<Body> = { content: { 'application/json': Body } };

export type RequestBody<M extends Method, P extends PathFor<M>> =
  Operation<M, P> extends { requestBody: infer Body }
    ? Body extends JsonContent<infer Json>
      ? Json
      : FormData
    : undefined;

export type ResponseBody<M extends Method, P extends PathFor<M>> =
  Operation<M, P> extends {
    responses: { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
  }
    ? Body
    : void;

type RequestOptions<M extends Method, P extends PathFor<M>> = (Operation<M, P> extends {
  parameters: infer Parameters;
}
  ? Omit<Parameters, 'header' | 'cookie'>
  : never) &
  (RequestBody<M, P> extends undefined ? { body?: never } : { body: RequestBody<M, P> }) &
  Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'onUploadProgress' | 'headers'>;

type RequestArguments<Options> = object extends Options ? [options?: Options] : [options: Options];

type UntypedOptions = { path?: Record<string, string>; query?: object; body?: unknown };

export const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

export function setApiUrl(apiUrl: string) {
  httpClient.defaults.baseURL = apiUrl;
}

export function getAbsoluteUrl(path: string): string {
  return httpClient.getUri({ url: path });
}

export function buildAuthorizationHeader(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

async function sendRequest(
  method: Method,
  template: string,
  { path = {}, query, body, ...config }: UntypedOptions & AxiosRequestConfig = {},
) {
  const { token } = useSessionStore.getState();
  try {
    const response = await httpClient.request({
      ...config,
      method,
      url: template.replace(/{(\w+)}/g, (_, name: string) => encodeURIComponent(path[name] ?? '')),
      params: query,
      data: body,
      headers: { ...config.headers, ...buildAuthorizationHeader(token) },
    });
    return response.data;
  } catch (cause) {
    const error = isAxiosError(cause) ? convertAxiosError(cause) : cause;
    // A late refusal of an earlier token must not end the current session.
    if (hasErrorCode(error, 'UNAUTHENTICATED') && token === useSessionStore.getState().token) {
      clearSession();
    }
    throw error;
  }
}

function bindMethod<M extends Method>(method: M) {
  return <P extends PathFor<M>>(
    path: P,
    ...[options]: RequestArguments<RequestOptions<M, P>>
  ): Promise<ResponseBody<M, P>> => sendRequest(method, path, options as UntypedOptions);
}

/**
 * The operations of `openapi.yaml`, such as `api.get('/trips/{id}', { path: { id } })`.
 * Each resolves to the response body or rejects with an `ApiError`.
 */
export const api = {
  get: bindMethod('get'),
  post: bindMethod('post'),
  put: bindMethod('put'),
  patch: bindMethod('patch'),
  delete: bindMethod('delete'),
};
