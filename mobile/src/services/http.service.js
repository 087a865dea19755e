// The one axios instance. It has a file of its own so that axios runs only once there is a call to make.
import axios from 'axios';

export const TIMEOUT_MS = 15_000;

const http = axios.create({ timeout: TIMEOUT_MS, validateStatus: null });

http.interceptors.request.use(
  (request) => {
    const { token, adapter } = request.connection;
    if (token) request.headers.Authorization = `Bearer ${token}`;
    return adapter ? { ...request, adapter } : request;
  },
  null,
  { synchronous: true },
);

/** Sends a request over its `connection`. Gives the response whatever its status, or undefined if none came. */
export const send = (request) =>
  http.request(request).catch((error) => {
    if (!axios.isAxiosError(error)) throw error;
  });
