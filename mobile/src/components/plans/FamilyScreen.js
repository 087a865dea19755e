import { useDispatch, useSelector } from 'react-redux';
import { IconButton, Screen } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useText } from '@/hooks/useText';
import { refresh } from '@/store/actions/refresh';
import { selectReadOnly } from '@/store/selectors';
import { FamilyGate } from './FamilyGate';
import { LastUpdated } from './Freshness';
import { WriteNotice } from './WriteNotice';

/** A Screen of the family's saved data: it says how fresh that is, and refreshes it on request. */
export function FamilyScreen({ children, ...props }) {
  const { t } = useText();
  const dispatch = useDispatch();
  const readOnly = useSelector(selectReadOnly);
  const { run, busy } = useAction(() => dispatch(refresh()));
  const button = <IconButton icon="refresh" label={t('today.refresh')} busy={busy} onPress={run} />;
  return (
    <Screen onRefresh={run} refreshing={busy} actions={!readOnly && button} {...props}>
      <FamilyGate>
        <WriteNotice />
        <LastUpdated />
        {children}
      </FamilyGate>
    </Screen>
  );
}
