const MIN_LENGTH = 8;
// bcrypt ignores everything past 72 bytes.
const MAX_BYTES = 72;

export const normalEmail = (email) => email.trim().toLowerCase();

export const isWholeEmail = (email) => /^[^@\s]+@[^@\s]+$/.test(email.trim());

/** A set-password code as it was issued, whether it was typed from a letter or pasted inside its link. */
export const normalCode = (code) =>
  code
    .toLowerCase()
    .split('code=')
    .at(-1)
    .replace(/[^a-z0-9]/g, '');

/** `currentPassword` is given when a password is being changed. */
export function checkNewPassword(password, currentPassword) {
  if ([...password].length < MIN_LENGTH) return { code: 'password_too_short', min: MIN_LENGTH };
  if (new TextEncoder().encode(password).length > MAX_BYTES)
    return { code: 'password_too_long', max: MAX_BYTES };
  if (password === currentPassword) return { code: 'password_unchanged' };
  return null;
}
