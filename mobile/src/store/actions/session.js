import { SAMPLE_SIGN_IN } from '@school-pickup/core/sample/schoolFile';
import { normalEmail } from '@school-pickup/core/rules/password';
import { ApiError, call, connect } from '@/services/api.service';
import { newSampleAdapter } from '@/services/sample.service';
import { readRecord, removeAccountRecords, removeRecord } from '@/services/storage.service';
import { readToken, removeToken, saveToken } from '@/services/token.service';
import { selectLanguage } from '../selectors';
import { accountClosed, accountOpened, sessionExpired } from '../slices/sessionSlice';
import { settingsChanged, settingsLoaded } from '../slices/settingsSlice';
import { recordStored } from '../slices/syncSlice';
import { readAccountRecords, storeRecord } from './records';
import { refresh } from './refresh';

// Sign-out removes every stored record of the account except its presets.
const LEAVE_WITH_ACCOUNT = ['drafts', 'profile', 'plans'];

const reportingFailure = (name, work) => (dispatch) =>
  work.then(
    () => dispatch(recordStored({ name, saved: true })),
    () => dispatch(recordStored({ name, saved: false })),
  );

const expire = () => (dispatch) => {
  connect();
  dispatch(sessionExpired());
  dispatch(reportingFailure('token', removeToken()));
};

const open = (session, token) => (dispatch) => {
  connect({ token, onExpired: () => dispatch(expire()) });
  dispatch(accountOpened({ ...session, status: token ? 'active' : 'expired' }));
  dispatch(refresh());
};

const close = (next) => (dispatch, getState) => {
  dispatch(accountClosed(next));
  // Names on the lock screen were one family's choice, so the next family starts without them.
  if (!getState().settings.privateText) dispatch(settingsChanged({ privateText: true }));
};

/** Opens what the device has saved. Nothing here waits for the network. */
export const start = () => async (dispatch) => {
  const [settings, session, token] = await Promise.all([
    readRecord('settings'),
    readRecord('session'),
    readToken().catch(() => null),
  ]);
  dispatch(settingsLoaded(settings));
  if (session?.accountId) {
    dispatch(open({ ...session, saved: await readAccountRecords(session.accountId) }, token));
    return;
  }
  connect();
  // The keychain outlives the app, so a token with no session beside it is from an earlier install.
  if (token) dispatch(reportingFailure('token', removeToken()));
  // If the session's record was lost, no sign-out will remove its plans. Its drafts wait for a sign-in.
  dispatch(reportingFailure('plans', removeAccountRecords(['plans'])));
  dispatch(close());
};

/** Takes the account off the device, offline too. Only its presets stay, for when it returns. */
export const signOut = (next) => async (dispatch, getState) => {
  const { accountId, isSample, status, returnTo } = getState().session;
  if (isSample) dispatch(settingsLoaded(await readRecord('settings')));
  // Clear the device even if the backend cannot be reached.
  if (status === 'active') call('signOut').catch(() => {});
  connect();
  // A link that was waiting before the sample began is still waiting after it.
  dispatch(close(isSample ? { returnTo, ...next } : next));
  if (isSample || !accountId) return;
  const removals = [removeToken(), removeAccountRecords(LEAVE_WITH_ACCOUNT), removeRecord('session')];
  await dispatch(reportingFailure('session', Promise.all(removals)));
};

export const switchAccount = () => signOut({ entrance: '/auth/sign-in' });

/** Throws an ApiError when the backend says no. */
export const signIn = (typedEmail, password) => async (dispatch, getState) => {
  const email = normalEmail(typedEmail);
  const { accountId, token, expiresAt } = await call('signIn', { email, password });
  if (!accountId || typeof token !== 'string') throw new ApiError('unreadable');

  const returning = getState().session.accountId === accountId;
  if (!returning && getState().session.accountId) await dispatch(switchAccount());
  await dispatch(reportingFailure('session', removeAccountRecords(LEAVE_WITH_ACCOUNT, accountId)));
  const session = { accountId, email, expiresAt };
  const saved = returning ? undefined : await readAccountRecords(accountId);
  await dispatch(storeRecord('session', session));
  await dispatch(reportingFailure('token', saveToken(token)));
  dispatch(open({ ...session, saved }, token));
};

export const startSample = () => async (dispatch, getState) => {
  const adapter = await newSampleAdapter(() => selectLanguage(getState()));
  // A parent who signed in while the sample was downloading stays in their own account.
  if (getState().session.accountId) return;
  connect({ adapter });
  const { accountId, token } = await call('signIn', SAMPLE_SIGN_IN);
  connect({ adapter, token });
  dispatch(
    accountOpened({ accountId, email: SAMPLE_SIGN_IN.email, status: 'active', isSample: true, saved: {} }),
  );
  await dispatch(refresh());
};
