import { call } from '@/services/api.service';
import { checkedWrite } from './checkedWrite';

export const loadPreferences = () => () => call('preferences');

/** Turns one kind of email on or off, and gives the preferences as the platform now has them. */
export const savePreference = (name, wanted) =>
  checkedWrite({
    send: () => call('savePreferences', { [name]: wanted }),
    read: () => call('preferences'),
    isDone: (preferences) => preferences[name] === wanted,
  });
