import { useSelector } from 'react-redux';
import { Banner, Dialog } from '@/components/ui';
import { useText } from '@/hooks/useText';

/** Asks before an account leaves the device, and says what goes with it. Takes a Dialog's props. */
export function SignOutDialog(props) {
  const { t } = useText();
  const isSample = useSelector((state) => state.session.isSample);
  const count = useSelector((state) => state.drafts.length);
  return (
    <Dialog danger message={t(isSample ? 'account.sampleRemoved' : 'account.removed')} {...props}>
      {count > 0 && <Banner tone="warning" message={t('account.draftsLost', { count })} />}
    </Dialog>
  );
}
