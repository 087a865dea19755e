import { normalEmail } from '@school-pickup/core/rules/password';
import { call } from '@/services/api.service';
import { signIn, signOut } from './session';

export const changePassword = (currentPassword, newPassword) => () =>
  call('changePassword', { currentPassword, newPassword });

/** Links belong to real accounts, and the sample would answer in the backend's place. */
const callBackend = (name, input) => async (dispatch, getState) => {
  if (getState().session.isSample) await dispatch(signOut());
  return call(name, input);
};

export const askForLink = (email) => callBackend('forgotPassword', { email: normalEmail(email) });

/**
 * Sets a password with a link's code, and gives `{email, officeOnly, signedIn}`. It signs the parent in
 * unless that would take another account, and its drafts, off the device.
 */
export const setPassword = (code, newPassword) => async (dispatch, getState) => {
  const { email, officeOnly } = await dispatch(callBackend('resetPassword', { code, newPassword }));
  const deviceIsFree = (getState().session.email ?? email) === email;
  if (!email || officeOnly || !deviceIsFree) return { email, officeOnly, signedIn: false };
  // The password is set even if this sign-in fails, so the screen then offers Sign in and no error.
  const signedIn = await dispatch(signIn(email, newPassword)).then(
    () => true,
    () => false,
  );
  return { email, signedIn };
};
