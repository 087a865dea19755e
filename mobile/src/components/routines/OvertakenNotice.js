import { Banner, Button } from '@/components/ui';
import { useRoutines } from '@/hooks/useRoutines';
import { useText } from '@/hooks/useText';

/** Says what someone else has made of `weekdays` since the form was filled. */
export function OvertakenNotice({ child, weekdays, disabled, onReplace }) {
  const { t, wording, explain } = useText();
  const { lineOn } = useRoutines(child);
  const lines = weekdays.map((weekday) =>
    t('routines.nowOn', { weekday: wording.weekday(weekday), plan: lineOn(weekday) }),
  );
  return (
    <Banner
      alert
      tone="danger"
      title={t('routines.notSaved')}
      lines={[explain({ code: 'plan_changed' }), ...lines]}
    >
      <Button small variant="outline" title={t('routines.replace')} disabled={disabled} onPress={onReplace} />
    </Banner>
  );
}
