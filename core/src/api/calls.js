/** The parents' calls of the HTTP API, under `/api`. A platform has a method of the same name for each. */
export const CALLS = {
  signIn: { method: 'POST', path: '/session', noToken: true },
  signOut: { method: 'DELETE', path: '/session' },
  changePassword: { method: 'POST', path: '/session/password' },
  forgotPassword: { method: 'POST', path: '/session/forgot', noToken: true },
  resetPassword: { method: 'POST', path: '/session/reset', noToken: true },
  snapshot: { method: 'GET', path: '/snapshot' },
  family: { method: 'GET', path: '/family' },
  plans: { method: 'GET', path: '/plans' },
  submitChanges: { method: 'POST', path: '/changes' },
  lookUpChanges: { method: 'GET', path: '/changes' },
  previewChanges: { method: 'POST', path: '/changes/preview' },
  summary: { method: 'GET', path: '/summary' },
  requests: { method: 'GET', path: '/requests' },
  removeRequest: { method: 'DELETE', path: '/requests/:id' },
  routines: { method: 'GET', path: '/routines' },
  saveRoutines: { method: 'PUT', path: '/routines' },
  confirmRoutines: { method: 'POST', path: '/routines/confirm' },
  screenings: { method: 'GET', path: '/health-screening' },
  submitScreening: { method: 'POST', path: '/health-screening' },
  preferences: { method: 'GET', path: '/preferences' },
  savePreferences: { method: 'PUT', path: '/preferences' },
};

/** The office's calls. They take only the office's token, and only the built-in platform answers them. */
export const OFFICE_CALLS = {
  officeSignIn: { method: 'POST', path: '/office/session', noToken: true },
  officeSignOut: { method: 'DELETE', path: '/office/session' },
  officeSchools: { method: 'GET', path: '/office/schools' },
  officeDay: { method: 'GET', path: '/office/day' },
  officeCsv: { method: 'GET', path: '/office/csv' },
  officeNotePrinted: { method: 'PUT', path: '/office/sheets' },
  officeSetHours: { method: 'PUT', path: '/office/hours' },
  officeChild: { method: 'GET', path: '/office/child' },
  officeSnapshot: { method: 'GET', path: '/office/snapshot' },
  officeSubmitChanges: { method: 'POST', path: '/office/changes' },
  officeLookUpChanges: { method: 'GET', path: '/office/changes' },
  officeSetAccess: { method: 'PUT', path: '/office/access' },
  officeRoster: { method: 'GET', path: '/office/roster' },
  officeUploadRoster: { method: 'POST', path: '/office/roster' },
  officeSendLinks: { method: 'POST', path: '/office/links' },
};

export const ALL_CALLS = { ...CALLS, ...OFFICE_CALLS };

export const isOfficeCall = (name) => Object.hasOwn(OFFICE_CALLS, name);

export const LIMITS = {
  itemsPerCall: 500,
  bodyBytes: 2 * 1024 * 1024,
  daysPerRange: 400,
  keyLength: 100,
  // Keys travel in the address, which servers cap at 8 to 16 KB.
  keysPerLookUp: 100,
};

/** The axios request for one call. */
export function requestFor(name, input) {
  const { method, path } = ALL_CALLS[name];
  if (path.endsWith(':id')) return { method, url: path.replace(':id', () => encodeURIComponent(input.id)) };
  return { method, url: path, [method === 'GET' ? 'params' : 'data']: input };
}
