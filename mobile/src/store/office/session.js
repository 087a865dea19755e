import { addListener } from '@reduxjs/toolkit';
import { requestFor } from '@school-pickup/core/api/calls';
import { normalEmail } from '@school-pickup/core/rules/password';
import { ApiError, call, connect } from '@/services/api.service';
import {
  readOfficeLanguage,
  readOfficeSession,
  removeOfficeSession,
  saveOfficeLanguage,
  saveOfficeSession,
} from '@/services/officeBrowser.service';
import { changed } from '../changed';
import { clock } from '../effects/clock';
import { accountClosed, accountOpened, sessionExpired } from '../slices/sessionSlice';
import { settingsLoaded } from '../slices/settingsSlice';
import { officeChose } from './officeSlice';

/** The parents' store makes these calls for the editor. At the office they go to its own. */
const EDITOR_CALLS = {
  snapshot: 'officeSnapshot',
  submitChanges: 'officeSubmitChanges',
  lookUpChanges: 'officeLookUpChanges',
};
const SLOW_CALLS = ['officeUploadRoster', 'officeSendLinks'];
const SLOW_TIMEOUT_MS = 60_000;

const open =
  ({ token, accountId, email }) =>
  (dispatch, getState) => {
    function requestOf(name, input) {
      const full = name === 'snapshot' ? { ...input, child: getState().office.childId } : input;
      const request = requestFor(EDITOR_CALLS[name] ?? name, full);
      return SLOW_CALLS.includes(name) ? { ...request, timeout: SLOW_TIMEOUT_MS } : request;
    }
    function onExpired() {
      connect();
      removeOfficeSession();
      dispatch(sessionExpired());
    }
    connect({ token, requestOf, onExpired });
    dispatch(accountOpened({ accountId, email, status: 'active', isOffice: true }));
  };

/** Throws an ApiError when the backend says no. */
export const signInToOffice = (typedEmail, password) => async (dispatch, getState) => {
  const email = normalEmail(typedEmail);
  const { accountId, token } = await call('officeSignIn', { email, password });
  if (!accountId || typeof token !== 'string') throw new ApiError('unreadable');
  if (getState().session.accountId !== accountId) dispatch(accountClosed());
  saveOfficeSession({ accountId, email, token, schoolId: getState().office.schoolId });
  dispatch(open({ accountId, email, token }));
};

export const signOutOfOffice = () => (dispatch) => {
  // Clear the page even if the backend cannot be reached.
  call('officeSignOut').catch(() => {});
  connect();
  removeOfficeSession();
  dispatch(accountClosed());
};

/** Whether the backend only relays. A relay says so even to an empty sign-in, which counts as no guess. */
export const isRelayed = () => () =>
  call('officeSignIn', {}).then(
    () => false,
    ({ code }) => code === 'office_unavailable',
  );

export const chooseSchool = (schoolId) => (dispatch) => {
  saveOfficeSession({ ...readOfficeSession(), schoolId });
  dispatch(officeChose({ schoolId }));
};

/** Opens the tab's session in the office's own store. Returns the function that stops it. */
export function runOffice(store) {
  const { dispatch, getState } = store;
  const saved = readOfficeSession();
  connect();
  dispatch(settingsLoaded({ language: readOfficeLanguage() }));
  dispatch(saved?.token ? open(saved) : accountClosed());
  dispatch(officeChose({ schoolId: saved?.schoolId ?? null }));
  const stops = [
    clock(store),
    dispatch(
      addListener({
        predicate: changed((state) => state.settings.language),
        effect: () => saveOfficeLanguage(getState().settings.language),
      }),
    ),
    connect,
  ];
  return () => stops.forEach((stop) => stop());
}
