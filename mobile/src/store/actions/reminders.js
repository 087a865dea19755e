import { sampleNotifier } from '@/services/memoryNotifier.service';
import { deviceNotifier, prepareNotifier } from '@/services/notifier.service';
import { i18n } from '@/services/texts.service';
import { selectLanguage } from '../selectors';

export const notifierFor = ({ session }) => (session.isSample ? sampleNotifier : deviceNotifier);

/** Resolves to 'granted', 'denied' or 'undetermined'. With `ask`, the system may ask the parent. */
export const checkPermission = (options) => async (_dispatch, getState) => {
  const state = getState();
  if (!state.session.isSample)
    await prepareNotifier(i18n.t('reminders.channel', { lng: selectLanguage(state) }));
  return notifierFor(state).permission(options);
};
