import { ALL_CALLS, requestFor } from '@school-pickup/core/api/calls';
import { apiAddress } from './apiAddress.service';
import { send } from './http.service';

/**
 * A call that gave no answer to use. Besides the backend's codes there are 'offline' (no reply),
 * 'unreadable', 'insecure_backend' and 'signed_out' (the reply is for an account that has left).
 * It holds nothing of the request, so it is safe to report.
 */
export class ApiError extends Error {
  constructor(code, { status, details } = {}) {
    super(code);
    this.code = code;
    this.status = status;
    this.details = details;
  }

  /** The backend itself turned the call down, so nothing was saved. */
  get refused() {
    return (
      this.code === 'insecure_backend' ||
      (this.status >= 400 && this.status < 500 && this.code !== 'unreadable')
    );
  }
}

const headers = {};

/** The platform writes its confirmation emails in this language. */
export function setApiLanguage(language) {
  headers['Accept-Language'] = language;
}

// A new object for each session, so that a late reply can tell that its session is gone.
let connection = {};

/**
 * `adapter` is the sample family's, `requestOf` takes the place of `requestFor` at the office, and `onExpired`
 * hears of a 401. With no argument, disconnects.
 */
export function connect({ token, adapter, requestOf, onExpired } = {}) {
  connection = { token, adapter, requestOf, onExpired };
}

function errorFor({ status, data }, hadToken) {
  if (status === 401) return new ApiError(hadToken ? 'session_expired' : 'wrong_credentials', { status });
  if (typeof data?.code === 'string') return new ApiError(data.code, { status, details: data.details });
  return new ApiError(status >= 500 ? 'platform_unavailable' : 'unreadable', { status });
}

/** Makes one of the calls in core's table, and gives the reply's body or throws an ApiError. */
export async function call(name, input) {
  const used = connection;
  // A job of several steps can outlive its session, and the sample's must never reach the real backend.
  if (!used.token && !ALL_CALLS[name].noToken) throw new ApiError('signed_out');
  const baseURL = apiAddress();
  if (!baseURL && !used.adapter) throw new ApiError('insecure_backend');

  const request = (used.requestOf ?? requestFor)(name, input);
  const response = await send({ ...request, baseURL, headers, connection: used });
  if (used !== connection) throw new ApiError('signed_out');
  if (!response) throw new ApiError('offline');
  if (response.status === 204) return {};
  if (response.status < 300 && response.data && typeof response.data === 'object') return response.data;

  const error = errorFor(response, Boolean(used.token));
  if (error.code === 'session_expired') used.onExpired?.();
  throw error;
}

/** `call`, for a reply that must hold the named lists. */
export async function callForLists(name, lists, input) {
  const reply = await call(name, input);
  if (!lists.every((list) => Array.isArray(reply[list]))) throw new ApiError('unreadable');
  return reply;
}
