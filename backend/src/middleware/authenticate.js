import { Refusal } from '@school-pickup/core/api/Refusal';

export const authenticate = (platform) => (request, _response, next) => {
  const token = /^Bearer +([!-~]+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (!token) throw new Refusal(401, 'session_expired');
  request.session = platform.authenticate(token);
  next();
};
