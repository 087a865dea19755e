import { Icon, Text, Touchable } from '@/components/ui';
import { TONES } from '@/utils/theme';

/** One tinted line that leads to something that wants the parent's attention. */
export function Pointer({ tone = 'primary', icon, title, onPress }) {
  const { ink, tint, edge } = TONES[tone];
  return (
    <Touchable
      onPress={onPress}
      className={['flex-row items-center gap-2 rounded-xl border px-3 py-1', tint, edge]}
    >
      <Icon name={icon} ink={ink} />
      <Text variant="label" className={`flex-1 text-${ink}`}>
        {title}
      </Text>
      <Icon name="chevron-forward" size={18} ink={ink} />
    </Touchable>
  );
}
