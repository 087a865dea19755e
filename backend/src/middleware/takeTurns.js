// A stalled upload must not hold up the parent's next try, so a turn ends after this long regardless.
const LONGEST_TURN_MS = 2000;

/** For each account with a call under way, the calls that wait behind it. */
const queues = new Map();

function startTurn(account, { response, next }) {
  const timer = setTimeout(endTurn, LONGEST_TURN_MS);
  function endTurn() {
    clearTimeout(timer);
    response.off('close', endTurn);
    // Starting on the event loop's next round lets in the other accounts' calls that arrived meanwhile.
    setImmediate(startNext, account);
  }
  response.on('close', endTurn);
  next();
}

function startNext(account) {
  const queue = queues.get(account);
  while (queue[0]?.response.req.socket.destroyed) queue.shift();
  if (queue.length) startTurn(account, queue.shift());
  else queues.delete(account);
}

/**
 * Lets an account's calls in one at a time, before their bodies are read. However many connections it
 * opens, it then holds one body in memory and puts one call's work ahead of its neighbours.
 */
export function takeTurns({ session }, response, next) {
  if (!session) return next();
  const account = session.accountId ?? session.token;
  if (queues.has(account)) return void queues.get(account).push({ response, next });
  queues.set(account, []);
  startTurn(account, { response, next });
}
