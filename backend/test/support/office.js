import assert from 'node:assert/strict';
import { entriesOf } from '@school-pickup/core/office/sections';
import { CALL_SCHEMAS } from '../../src/schemas/calls.schema.js';
import { exampleSchool } from './backend.js';
import { backendFor } from './platforms.js';

export const OFFICE_PASSWORD = 'example-office-1';

export const officeAccount = (schoolId) => ({
  email: `office@${schoolId}.example.org`,
  password: OFFICE_PASSWORD,
  role: 'staff',
  childIds: [],
  officeSchoolIds: [schoolId],
});

/** The example file with an office at each school, homerooms, and a name for the first parent. */
export function fileWithOffices() {
  const file = exampleSchool();
  file.accounts[0].name = 'Sam Reyes';
  file.accounts.push(...file.schools.map(({ id }) => officeAccount(id)));
  for (const child of file.children) child.homeroom = child.id === 'c2' ? 'Room 10' : 'Room 9';
  return file;
}

/** Gives `call(name, input)`, which holds each reply to its schema and resolves with its body. */
export async function signInOffice({ send }, schoolId) {
  const { token } = (await send('officeSignIn', officeAccount(schoolId))).data;
  return async (name, input) => {
    const { status, data } = await send(name, input, token);
    if (status === 200) assert.ifError(CALL_SCHEMAS[name].reply.safeParse(data).error);
    return data;
  };
}

/** A backend for the test `t`, with Maple's `office` signed in. */
export async function openOffice(t, options) {
  const backend = await backendFor(t, { file: fileWithOffices(), ...options });
  return { backend, office: await signInOffice(backend, 'maple') };
}

export const entryFor = (list, childId) => entriesOf(list).find((entry) => entry.childId === childId);

export const namesOf = (entries) => entries.map(({ name }) => name);
