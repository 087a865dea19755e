import { useEffect } from 'react';
import { Box, Icon, Row, Text, Touchable } from '@/components/ui';
import { announce } from '@/utils/focus';
import { TONES } from '@/utils/theme';

/** Something that Review asks about some days. If `urgent`, it is read out as it appears. Once `settled`, it loses its tint. */
export function Question({ title, urgent, settled, children }) {
  const { ink, tint, edge } = TONES[settled ? 'neutral' : 'warning'];
  useEffect(() => {
    if (urgent) announce(title);
  }, [urgent, title]);
  return (
    <Box className={['gap-2 rounded-xl border p-3', tint, edge]}>
      <Row className="items-start gap-2" role={urgent ? 'alert' : undefined}>
        <Icon name={settled ? 'checkmark' : 'warning-outline'} ink={ink} />
        <Text variant="label" className={`flex-1 font-bold text-${ink}`}>
          {title}
        </Text>
      </Row>
      {children}
    </Box>
  );
}

export function Answer({ title, checked, className, ...props }) {
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      className={[
        'max-w-full flex-row items-center gap-2 rounded-xl border-[1.5px] p-2',
        checked ? 'border-indigo-600 bg-indigo-50' : 'border-gray-300 bg-white',
        className,
      ]}
      {...props}
    >
      <Icon
        name={checked ? 'radio-button-on' : 'radio-button-off'}
        ink={checked ? 'indigo-600' : 'gray-500'}
      />
      <Text variant="label" className={['shrink', checked && 'text-indigo-700']}>
        {title}
      </Text>
    </Touchable>
  );
}
