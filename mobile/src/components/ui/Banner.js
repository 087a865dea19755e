import { useEffect } from 'react';
import { announce } from '@/utils/focus';
import { TONES } from '@/utils/theme';
import { Box, Row } from './Box';
import { ButtonRow } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = { success: 'checkmark-circle', warning: 'warning-outline', danger: 'alert-circle-outline' };

/** A tinted message; its children are its buttons. With `alert`, it is read out as it appears. */
export function Banner({ tone = 'primary', icon, title, message, lines = [], alert, children }) {
  const { ink, tint, edge } = TONES[tone];
  const texts = [message, ...lines].filter(Boolean);
  const spoken = alert && [title, ...texts].filter(Boolean).join('. ');
  useEffect(() => {
    if (spoken) announce(spoken);
  }, [spoken]);

  return (
    <Box className={['gap-2 rounded-xl border p-3', tint, edge]}>
      <Row className="items-start gap-2" role={alert ? 'alert' : undefined}>
        <Icon name={icon ?? ICONS[tone] ?? 'information-circle-outline'} ink={ink} />
        <Box className="flex-1 gap-1">
          {title ? (
            <Text variant="label" className={`font-bold text-${ink}`}>
              {title}
            </Text>
          ) : null}
          {texts.map((text, index) => (
            <Text key={index} variant="label" className={`font-normal text-${ink}`}>
              {text}
            </Text>
          ))}
        </Box>
      </Row>
      {children ? <ButtonRow>{children}</ButtonRow> : null}
    </Box>
  );
}
