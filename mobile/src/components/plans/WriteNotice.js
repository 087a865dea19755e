import { useSelector } from 'react-redux';
import { Banner } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { selectOffline, selectReadOnly } from '@/store/selectors';
import { ConnectionNotice } from './Freshness';

export const useCanWrite = () => useSelector((state) => !selectReadOnly(state) && !selectOffline(state));

/** Why nothing can be changed just now, or why the last refresh failed. */
export function WriteNotice() {
  const { t } = useText();
  const readOnly = useSelector(selectReadOnly);
  if (readOnly) return <Banner tone="warning" icon="lock-closed-outline" message={t('writing.readOnly')} />;
  return <ConnectionNotice offlineMessage={t('writing.offline')} />;
}
