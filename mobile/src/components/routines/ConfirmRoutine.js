import { SCHOOL_WEEKDAYS } from '@school-pickup/core/calendar/dates';
import { useDispatch } from 'react-redux';
import { WriteFailure } from '@/components/plans/WriteFailure';
import { useCanWrite } from '@/components/plans/WriteNotice';
import { Banner, Button, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useRoutines } from '@/hooks/useRoutines';
import { useText } from '@/hooks/useText';
import { confirmRoutines } from '@/store/actions/routines';

/** Confirms the weekdays of `child`'s routine that are not yet confirmed. */
export function ConfirmRoutine({ child }) {
  const { t } = useText();
  const dispatch = useDispatch();
  const canWrite = useCanWrite();
  const { school, routineOn } = useRoutines(child);
  const saved = SCHOOL_WEEKDAYS.map(routineOn).filter(Boolean);
  const unconfirmed = saved.filter(({ confirmed }) => !confirmed);
  const confirming = useAction(() => dispatch(confirmRoutines(unconfirmed)));
  const name = child.name;

  if (!saved.length) return <Text variant="secondary">{t('routines.none', { name })}</Text>;
  if (!unconfirmed.length)
    return <Banner alert tone="success" message={t('routines.allConfirmed', { name })} />;
  return (
    <>
      <WriteFailure error={confirming.error} title={t('routines.unconfirmed')} school={school} />
      <Button
        icon="checkmark-circle-outline"
        title={t('routines.confirm')}
        disabled={!canWrite}
        busy={confirming.busy}
        onPress={confirming.run}
      />
    </>
  );
}
