// The real backend for a jest test. It runs apart because jest replaces Node's globals with a phone's.
import { startBackend } from '../../../backend/test/support/backend.js';

let backend;
const commands = {
  async start(options) {
    backend = await startBackend(options);
    return backend.url;
  },
  call: async (email, name, input) => (await backend.signIn(email))(name, input),
  setNow: (iso) => backend.setNow(iso),
  importFile: (file) => backend.importFile(file),
  cli: (...args) => backend.cli(...args),
};

process.on('message', async ({ command, args }) =>
  process.send({ result: await commands[command](...args) }),
);
process.on('disconnect', () => backend.close());
