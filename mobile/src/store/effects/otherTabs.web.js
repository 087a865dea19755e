import { connect } from '@/services/api.service';
import { readRecord } from '@/services/storage.service';
import { watchOtherTabs } from '@/services/tabs.service';
import { start } from '../actions/session';
import { draftsStoredElsewhere } from '../slices/draftsSlice';
import { presetsSaved } from '../slices/presetsSlice';
import { accountClosed } from '../slices/sessionSlice';

// Each of these is stored as one list, so saving an outdated list here would drop the other tab's entries.
const SHARED_LISTS = { presets: presetsSaved, drafts: draftsStoredElsewhere };

/** A browser's tabs share one store on the device, so each follows what the others do to it. */
export const otherTabs = ({ dispatch, getState }) =>
  watchOtherTabs(async (changed) => {
    const { accountId, isSample } = getState().session;
    if (!accountId || isSample || !['session', 'token', ...Object.keys(SHARED_LISTS)].includes(changed))
      return;
    const [session, list] = await Promise.all([readRecord('session'), readRecord(changed, accountId)]);

    if (session?.accountId !== accountId) {
      // Clear only this tab's memory: what is stored by now may be the next family's.
      connect();
      dispatch(accountClosed());
    } else if (changed === 'token') {
      // Take up the new token. With its old one, this tab would get a 401 and remove the new one.
      dispatch(start());
    } else if (list) {
      dispatch(SHARED_LISTS[changed](list));
    }
  });
