import { LANGUAGES } from '@school-pickup/core/wording/index';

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
    address: request.ip,
    language: languageOf(request),
  };
  response.json(await platform.call(name, request.input, caller));
};
