import { useSelector } from 'react-redux';
import { EmptyState, Loading } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { selectReadOnly } from '@/store/selectors';
import { ConnectionNotice } from './Freshness';

/** Shows its children once there is a family with children, and otherwise why there is not. */
export function FamilyGate({ children }) {
  const { t } = useText();
  const count = useSelector((state) => state.plans.family?.children.length);
  const waiting = useSelector((state) => !state.sync.failure && !selectReadOnly(state));
  if (count > 0) return children;
  if (count === 0)
    return <EmptyState icon="people-outline" title={t('family.none')} message={t('family.noneMessage')} />;
  if (waiting) return <Loading />;
  return (
    <>
      <ConnectionNotice offlineMessage={t('family.connect')} />
      <EmptyState icon="cloud-offline-outline" title={t('family.notLoaded')} />
    </>
  );
}
