import { LANGUAGES } from '@school-pickup/core/languages/index';
import compression from 'compression';

const COMPRESS_FROM_BYTES = 1024;
const compress = compression({ threshold: COMPRESS_FROM_BYTES });

/** Most replies are tiny, and setting up compression for them would cost more than working them out. */
function sendReply(request, response, reply) {
  const body = JSON.stringify(reply);
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (body.length < COMPRESS_FROM_BYTES) response.end(body);
  else compress(request, response, () => response.end(body));
}

export const health = (platform) => async (_request, response) => {
  await platform.checkHealth?.();
  response.json({ status: 'ok' });
};

const languageOf = (request) =>
  request.get('Accept-Language') ? request.acceptsLanguages(LANGUAGES) || LANGUAGES[0] : undefined;

/** Hands one call to the platform, built in or remote, and sends its reply. */
export const answerCall = (platform, name) => async (request, response) => {
  const caller = {
    session: request.session,
    get address() {
      return request.ip;
    },
    get language() {
      return languageOf(request);
    },
  };
  sendReply(request, response, await platform.call(name, request.input, caller));
};
