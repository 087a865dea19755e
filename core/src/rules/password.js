const MIN_LENGTH = 8;
// bcrypt ignores everything past 72 bytes.
const MAX_BYTES = 72;

export const normalEmail = (email) => email.trim().toLowerCase();

export function checkNewPassword(password) {
  if ([...password].length < MIN_LENGTH) return { code: 'password_too_short', min: MIN_LENGTH };
  if (new TextEncoder().encode(password).length > MAX_BYTES)
    return { code: 'password_too_long', max: MAX_BYTES };
  return null;
}
