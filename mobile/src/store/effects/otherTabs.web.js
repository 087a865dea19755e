import { connect } from '@/services/api.service';
import { readRecord } from '@/services/storage.service';
import { watchOtherTabs } from '@/services/tabs.service';
import { start } from '../actions/session';
import { presetsSaved } from '../slices/presetsSlice';
import { accountClosed } from '../slices/sessionSlice';

/** A browser's tabs share one store on the device, so each follows what the others do to it. */
export const otherTabs = ({ dispatch, getState }) =>
  watchOtherTabs(async (changed) => {
    const { accountId, isSample } = getState().session;
    if (!accountId || isSample || !['session', 'token', 'presets'].includes(changed)) return;
    const [session, presets] = await Promise.all([readRecord('session'), readRecord('presets', accountId)]);

    if (session?.accountId !== accountId) {
      // Clear only this tab's memory: what is stored by now may be the next family's.
      connect();
      dispatch(accountClosed());
    } else if (changed === 'token') {
      // Take up the new token. With its old one, this tab would get a 401 and remove the new one.
      dispatch(start());
    } else if (changed === 'presets' && presets) {
      // Presets are stored as one list, so saving an outdated list here would drop the other tab's.
      dispatch(presetsSaved(presets));
    }
  });
