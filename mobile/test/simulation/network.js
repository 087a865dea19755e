const settle = () => new Promise((resolve) => require('node:timers').setImmediate(resolve));

/** A network that moves only when told to, so that requests and replies can be lost, late or repeated. */
export function createNetwork(school) {
  const travelling = new Set();

  function advance(message) {
    if (message.reply) {
      travelling.delete(message);
      message.resolve(message.reply);
    } else message.reply = school.answer(message.accountId, message.config);
  }

  return {
    settle,
    advance,
    messages: () => [...travelling],
    sendAs: (accountId) => (config) =>
      new Promise((resolve) => travelling.add({ accountId, config, resolve })),
    /** The phone gives up, but the request may still arrive. */
    timeOut: (message) => message.resolve(null),
    lose(message) {
      travelling.delete(message);
      message.resolve(null);
    },
    repeat: ({ accountId, config }) => travelling.add({ accountId, config, resolve() {} }),
    /** Runs `work` on a sound network, leaving what was already on its way where it is. */
    async reliably(work) {
      const earlier = new Set(travelling);
      const fresh = () => [...travelling].filter((message) => !earlier.has(message));
      work();
      for (await settle(); fresh().length; await settle()) fresh().forEach(advance);
    },
  };
}
