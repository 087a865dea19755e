import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { readRecord, saveRecord } from '@/services/storage.service';
import { launch } from '../support/app';

/** Closes the app, alters what it has stored, and starts it at a link. */
export async function reopen(link, { settings, ...accountRecords } = {}) {
  screen.unmount();
  const { accountId } = await readRecord('session');
  if (settings) await saveRecord('settings', null, settings);
  for (const [name, data] of Object.entries(accountRecords)) await saveRecord(name, accountId, data);
  // With no address of its own, the router asks the system for the link, as it does on a phone.
  jest.spyOn(require('expo-linking'), 'getLinkingURL').mockReturnValue(link);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
  jest.spyOn(require('expo-linking'), 'addEventListener').mockClear();
  launch(null);
}

/** Opens a link just after `reopen`. The system keeps it, but its event is lost unless `isHeard`. */
export function openWhileStarting(link, { isHeard }) {
  const { addEventListener, getLinkingURL } = require('expo-linking');
  getLinkingURL.mockReturnValue(link);
  if (isHeard) addEventListener.mock.lastCall[1]({ url: link });
}
