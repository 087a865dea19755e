import { TONES } from '@/utils/theme';
import { Row } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ title, icon, tone = 'primary' }) {
  const { ink, tint } = TONES[tone];
  return (
    <Row className={['max-w-full gap-1 rounded-lg px-2 py-1', tint]}>
      {icon && <Icon name={icon} size={13} ink={ink} />}
      <Text variant="caption" className={`shrink text-${ink}`}>
        {title}
      </Text>
    </Row>
  );
}
