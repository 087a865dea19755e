import { useEffect, useRef } from 'react';
import { useText } from '@/hooks/useText';
import { moveFocus } from '@/utils/focus';
import { Box, Row } from './Box';
import { IconButton } from './Button';
import { Text } from './Text';

// The header never scrolls, so at the largest text sizes it would leave no room above a keyboard.
const LARGEST_SCALE = { title: 1.3, subtitle: 1.6 };

export function Header({ title, subtitle, overline, onBack, actions }) {
  const { t } = useText();
  const titleRef = useRef(null);
  // Each screen and step is read from its title.
  useEffect(() => moveFocus(titleRef.current), [title]);

  return (
    <Row className="flex-wrap gap-y-1 px-4 py-3">
      {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
      <Box className="min-w-[120px] flex-1">
        {overline ? (
          <Text variant="secondary" maxFontSizeMultiplier={LARGEST_SCALE.subtitle}>
            {overline}
          </Text>
        ) : null}
        <Text
          ref={titleRef}
          variant="title"
          heading={1}
          maxFontSizeMultiplier={LARGEST_SCALE.title}
          className={overline && 'font-extrabold'}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" maxFontSizeMultiplier={LARGEST_SCALE.subtitle}>
            {subtitle}
          </Text>
        ) : null}
      </Box>
      {actions && <Row className="gap-2">{actions}</Row>}
    </Row>
  );
}
