import { Button, FieldLine } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useText } from '@/hooks/useText';
import { dial } from '@/services/phone.service';

/** Nothing when the school has no phone. A device that cannot dial shows the number. */
export function CallButton({ school, ...props }) {
  const { t } = useText();
  const calling = useAction(() => dial(school.phone));
  if (!school.phone) return null;
  return (
    <>
      <Button
        small
        variant="outline"
        icon="call-outline"
        title={t('plan.call')}
        aria-label={`${t('plan.call')}, ${school.name}`}
        onPress={calling.run}
        {...props}
      />
      <FieldLine error={calling.error && t('plan.cannotCall', { phone: school.phone })} />
    </>
  );
}
