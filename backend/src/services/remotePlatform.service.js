import { Refusal } from '@school-pickup/core/api/Refusal';
import { CALL_SCHEMAS, silenceCode } from '../schemas/calls.schema.js';
import { REMOTE_CHANGES } from './remoteChanges.service.js';
import { NoAnswer, createRemoteClient } from './remoteClient.service.js';
import { REMOTE_READS } from './remoteReads.service.js';
import { REMOTE_WRITES } from './remoteWrites.service.js';

/** The calls that need more than passing on. */
const HANDLERS = { ...REMOTE_READS, ...REMOTE_WRITES, ...REMOTE_CHANGES };

/** The reply in the `body` of a 2xx. Some platforms send their errors with that status too. */
function readReply(name, body) {
  const { reply, refusals = {} } = CALL_SCHEMAS[name];
  const status = Object.keys(refusals).find((key) => refusals[key].split(', ').includes(body?.code));
  if (status) throw new Refusal(Number(status), body.code);
  const { data, error } = reply.safeParse(body);
  // Where success is an empty reply, as for a new password, any other field may be the platform's "no".
  if (error || Object.keys(body).length > Object.keys(data).length) throw new NoAnswer('unreadable reply');
  return data;
}

/** Relays every call to `platformUrl`. The token is the platform's own, and nothing is stored. */
export function openRemotePlatform({ log, ...settings }) {
  const askFor = createRemoteClient(settings);

  async function call(name, input, caller) {
    const ask = askFor(caller);
    const remote = {
      ask,
      call: async (part, partInput) => readReply(part, await ask(part, partInput)),
      /** A `catch` handler for a call whose failure leaves the outcome unknown. */
      noteFailure(error) {
        if (!(error instanceof NoAnswer || error instanceof Refusal)) throw error;
        const cause = error instanceof NoAnswer ? error.message : `status ${error.status}`;
        log(`The platform did not answer ${name} (${cause}).`);
      },
    };
    try {
      return await (HANDLERS[name] ? HANDLERS[name](remote, input) : remote.call(name, input));
    } catch (error) {
      if (!(error instanceof NoAnswer)) throw error;
      remote.noteFailure(error);
      throw Object.assign(new Refusal(502, silenceCode(name)), { retryAfter: error.retryAfter });
    }
  }

  return {
    authenticate: (token) => ({ token }),
    checkToken: (caller) => call('family', {}, caller),
    call,
    close() {},
  };
}
