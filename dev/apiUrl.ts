const DEFAULT_API_URL = 'http://127.0.0.1:8080';

/** The development server's address, from the `api` query parameter. */
export const apiUrl = new URLSearchParams(window.location.search).get('api') ?? DEFAULT_API_URL;
