import { useState } from 'react';
import { TimePicker } from '@/components/fields/TimePicker';
import { Button, Card, Text } from '@/components/ui';
import { useSettings } from '@/hooks/useSettings';
import { useText } from '@/hooks/useText';

const AFTER_SCHOOL = { from: '12:00', to: '23:59' };

export function RolloverChoice() {
  const { t, wording } = useText();
  const [{ rolloverTime }, change] = useSettings();
  const [picking, setPicking] = useState(false);
  return (
    <Card>
      <Text variant="section">{t('rollover.summary', { time: wording.time(rolloverTime) })}</Text>
      <Text>{t('rollover.explanation')}</Text>
      <Button
        variant="tinted"
        icon="time-outline"
        title={t('rollover.change')}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <TimePicker
          title={t('rollover.title')}
          value={rolloverTime}
          range={AFTER_SCHOOL}
          onCancel={() => setPicking(false)}
          onPick={(time) => {
            setPicking(false);
            change({ rolloverTime: time });
          }}
        />
      )}
    </Card>
  );
}
