import { Refusal } from '@school-pickup/core/api/Refusal';
import { describeError } from '../utils/log.js';

export function notFound() {
  throw new Refusal(404, 'not_found');
}

function refusalFor(error) {
  if (error instanceof Refusal) return error;
  if (error.status === 413) {
    const refusal = new Refusal(413, 'body_too_large', { maxBytes: error.limit });
    refusal.message += ` This call takes at most ${error.limit} bytes.`;
    return refusal;
  }
  // Express marks the client's own mistakes: broken JSON, an unknown charset, a bad escape in the path.
  if (error.status >= 400 && error.status < 500) return new Refusal(error.status, 'request_invalid');
  return null;
}

export const answerErrors = (log) => (error, request, response, _next) => {
  let refusal = refusalFor(error);
  if (!refusal) {
    log(describeError(error));
    refusal =
      error.code === 'SQLITE_BUSY'
        ? new Refusal(503, 'platform_unavailable')
        : new Refusal(500, 'server_error');
  }
  if (response.headersSent) return request.socket.destroy();
  if (refusal.retryAfter) response.set('Retry-After', String(refusal.retryAfter));
  // A file that failed to send may have left its own headers behind.
  response.removeHeader('Content-Encoding');
  response.status(refusal.status).type('json').set('Cache-Control', 'no-store').json(refusal);
};
