import { CALLS, requestFor } from '@school-pickup/core/api/calls';
import { Refusal } from '@school-pickup/core/api/Refusal';
import axios from 'axios';
import { Problem } from '../schemas/records.schema.js';

const LARGEST_REPLY_BYTES = 64 * 1024 * 1024;

/** The platform gave no answer that can be read, so nothing is known of what it did. */
export class NoAnswer extends Error {}

function refusalFrom(name, { status, headers }, { code, message, details }) {
  if (status === 401) return new Refusal(401, name === 'signIn' ? 'wrong_credentials' : 'session_expired');
  const retryAfter = headers['retry-after'];
  return Object.assign(new Refusal(status, code), { details, retryAfter }, message && { message });
}

/**
 * Gives `askFor(caller)`, which gives `ask(name, input)`: the body of a 2xx, or else a Refusal or NoAnswer.
 * It never retries, and all that is asked for one caller shares one time limit.
 */
export function createRemoteClient({ platformUrl, platformTimeoutMs }) {
  const http = axios.create({
    baseURL: platformUrl,
    validateStatus: null,
    // Passwords and tokens go to the configured address and nowhere else.
    maxRedirects: 0,
    proxy: false,
    maxContentLength: LARGEST_REPLY_BYTES,
  });

  async function ask(name, input, config) {
    const request = requestFor(name, input);
    const response = await http
      .request({ ...request, ...config, data: CALLS[name].method === 'DELETE' ? undefined : request.data })
      .catch((error) => {
        throw new NoAnswer(axios.isCancel(error) ? 'timeout' : error.code);
      });
    const { status, data, headers } = response;
    if (status >= 200 && status < 300) return status === 204 ? {} : data;

    // A 401 from a gateway in front of the platform, or a 404 from a wrong address, is not the platform's word.
    const problem = Problem.safeParse(data).data;
    const refused =
      status >= 400 && status < 500 && status !== 408 && problem && problem.code !== 'not_found';
    if (refused) throw refusalFrom(name, response, problem);
    throw Object.assign(new NoAnswer(`status ${status}`), { status, retryAfter: headers['retry-after'] });
  }

  return ({ session, address, language }) => {
    const config = {
      headers: {
        Authorization: session && `Bearer ${session.token}`,
        'Accept-Language': language,
        'X-Forwarded-For': address,
      },
      // axios's own timeout would let a reply trickle in for ever.
      signal: AbortSignal.timeout(platformTimeoutMs),
    };
    return (name, input) => ask(name, input, config);
  };
}
