import { useState } from 'react';
import { Box, EmptyState, IconButton, Pager, Row } from '@/components/ui';
import { useText } from '@/hooks/useText';

const SLIDES = [
  { name: 'see', icon: 'bus-outline' },
  { name: 'change', icon: 'create-outline' },
  { name: 'confirmed', icon: 'checkmark-circle-outline' },
  { name: 'deadline', icon: 'time-outline' },
];

export function Tutorial() {
  const { t } = useText();
  const [index, setIndex] = useState(0);
  const step = (by) => setIndex((index + by + SLIDES.length) % SLIDES.length);
  const renderPage = (page) => {
    const { name, icon } = SLIDES[page];
    return (
      <Box className="min-h-[270px]">
        <EmptyState
          icon={icon}
          tone="primary"
          title={t(`tutorial.${name}.title`)}
          message={t(`tutorial.${name}.text`)}
        />
      </Box>
    );
  };
  return (
    <Box className="rounded-2xl border border-gray-200 bg-white pb-3">
      <Pager count={SLIDES.length} index={index} onIndexChange={setIndex} renderPage={renderPage} />
      <Row className="justify-between px-3">
        <IconButton icon="chevron-back" label={t('tutorial.previous')} onPress={() => step(-1)} />
        <Row
          accessible
          role="img"
          aria-label={t('tutorial.position', { step: index + 1, total: SLIDES.length })}
          className="gap-2"
        >
          {SLIDES.map(({ name }, page) => (
            <Box
              key={name}
              className={['h-2 rounded-full', page === index ? 'w-6 bg-indigo-600' : 'w-2 bg-gray-300']}
            />
          ))}
        </Row>
        <IconButton icon="chevron-forward" label={t('tutorial.next')} onPress={() => step(1)} />
      </Row>
    </Box>
  );
}
