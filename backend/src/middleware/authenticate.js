import { ALL_CALLS, isOfficeCall } from '@school-pickup/core/api/calls';
import { Refusal } from '@school-pickup/core/api/Refusal';

/** Sets `request.session` for the call `name`. The office's token opens office calls only, and no other does. */
export const authenticate = (platform, name) => (request, _response, next) => {
  if (isOfficeCall(name) && !platform.hasOffice) throw new Refusal(409, 'office_unavailable');
  if (ALL_CALLS[name].noToken) return next();
  const token = /^Bearer +([!-~]+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  const session = token && platform.authenticate(token);
  if (!session || Boolean(session.office) !== isOfficeCall(name)) throw new Refusal(401, 'session_expired');
  request.session = session;
  next();
};
