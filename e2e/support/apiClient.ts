import axios from 'axios';

import type { components } from '../../src/api/schema.gen';

export type Schemas = components['schemas'];

export type ApiClient = ReturnType<typeof createApiClient>;

/** Calls the API as one user. Each method returns the body, and throws on an error status. */
export function createApiClient(baseURL: string, token: string) {
  const client = axios.create({
    baseURL,
    headers: { Authorization: `Bearer ${token}` },
    proxy: false,
    validateStatus: null,
  });

  function createMethod(method: string) {
    return async <Body = unknown>(url: string, data?: object): Promise<Body> => {
      const response = await client.request<Body>({ method, url, data });
      if (response.status >= 400) {
        const body = JSON.stringify(response.data);
        throw new Error(`${method} ${url} returned ${response.status}: ${body}`);
      }
      return response.data;
    };
  }

  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}
