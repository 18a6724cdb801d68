import { onlineManager } from '@tanstack/react-query';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { ApiError, type ApiErrorCode } from '../src/api/ApiError';
import type { Method, PathFor, RequestBody, ResponseBody } from '../src/api/client';
import type { Schemas, ServerState } from '../src/api/types';
import { buildConfig, buildState, buildTimestamp } from './fixtures';

type FakeRequest<Body> = {
  path: Record<string, string>;
  query: Record<string, unknown>;
  body: Body;
};

type Handler<Body, Response> = (request: FakeRequest<Body>) => Response | Promise<Response>;

type Route = { method: Method; template: string; handler: Handler<never, unknown> };

type ErrorFields = Omit<Schemas['ErrorDetail'], 'code' | 'message'>;

let routes: Route[] = [];
let requestLog: InternalAxiosRequestConfig[] = [];

function matchRequest(config: InternalAxiosRequestConfig, method: Method, template: string) {
  const pattern = new RegExp(`^${template.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`);
  const match = config.method === method && pattern.exec(config.url ?? '');
  if (!match) {
    return [];
  }
  const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  return [{ path: { ...match.groups }, query: config.params ?? {}, body: body as never }];
}

async function callHandler(config: InternalAxiosRequestConfig) {
  if (!onlineManager.isOnline()) {
    throw buildApiError('NETWORK');
  }
  requestLog.push(config);
  for (const { method, template, handler } of routes) {
    const [request] = matchRequest(config, method, template);
    if (request) {
      return handler(request);
    }
  }
  throw buildApiError('NOT_FOUND');
}

/** A handler throws this to refuse a request. `NETWORK` loses the response. */
export function buildApiError(code: ApiErrorCode, fields: ErrorFields = {}) {
  return new ApiError({ code, message: `fake ${code}`, ...fields });
}

/** The axios adapter of `fakeApi`. */
export async function handleFakeRequest(config: InternalAxiosRequestConfig) {
  const buildResponse = (status: number, data: unknown): AxiosResponse => ({
    status,
    statusText: '',
    data: JSON.stringify(data),
    headers: {},
    config,
  });
  try {
    return buildResponse(200, await callHandler(config));
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    const response =
      error.code === 'NETWORK' ? undefined : buildResponse(400, { error: error.detail });
    throw new AxiosError(error.message, undefined, config, undefined, response);
  }
}

/** Answers the app's requests. An operation without a handler fails with `NOT_FOUND`. */
export const fakeApi = {
  /** The response of `GET /me/state`, apart from `serverTime`, which is the current time. */
  state: buildState(),

  /** Sets the response of an operation, in place of any earlier one. */
  on<M extends Method, P extends PathFor<M>>(
    method: M,
    template: P,
    response: ResponseBody<M, P> | Handler<RequestBody<M, P>, ResponseBody<M, P>>,
  ) {
    const handler = typeof response === 'function' ? response : () => response;
    routes.unshift({ method, template, handler: handler as Route['handler'] });
  },

  fail<M extends Method>(
    method: M,
    template: PathFor<M>,
    code: ApiErrorCode,
    fields?: ErrorFields,
  ) {
    routes.unshift({
      method,
      template,
      handler: () => Promise.reject(buildApiError(code, fields)),
    });
  },

  /** Returns the requests that have reached an operation, oldest first. */
  getRequests<M extends Method, P extends PathFor<M>>(
    method: M,
    template: P,
  ): FakeRequest<RequestBody<M, P>>[] {
    return requestLog.flatMap((config) => matchRequest(config, method, template));
  },

  updateState(changes: Partial<ServerState>) {
    fakeApi.state = { ...fakeApi.state, ...changes };
  },

  reset() {
    routes = [];
    requestLog = [];
    fakeApi.state = buildState();
    fakeApi.on('get', '/config', buildConfig());
    fakeApi.on('get', '/me/state', () => ({ ...fakeApi.state, serverTime: buildTimestamp() }));
  },
};
