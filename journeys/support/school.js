import { startBackend } from '../../backend/test/support/backend.js';

/** A real backend whose methods take and give only JSON, so that jest can use it from another process. */
export async function startSchool(options) {
  const { url, signIn, setNow, importFile, restart, cli, close } = await startBackend(options);
  const call = async (email, name, input) => (await signIn(email))(name, input);
  return { url, call, setNow, importFile, restart, cli, close };
}
