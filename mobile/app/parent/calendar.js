import { capitalised } from '@school-pickup/core/wording/index';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { MonthBrowser } from '@/components/calendar/MonthBrowser';
import { DayPlans } from '@/components/day/DayPlans';
import { FamilyScreen } from '@/components/plans/FamilyScreen';
import { Columns, Section, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { useUnfolded } from '@/hooks/useUnfolded';
import { selectShownDate } from '@/store/selectors';
import { openDay } from '@/utils/navigation';

export default function Calendar() {
  const { t, wording } = useText();
  const unfolded = useUnfolded();
  const home = useSelector(selectShownDate);
  const [picked, setPicked] = useState(null);
  const date = picked ?? home;

  return (
    <FamilyScreen wide title={t('calendar.title')}>
      <Columns
        side={<MonthBrowser selected={unfolded ? [date] : []} onPress={unfolded ? setPicked : openDay} />}
      >
        {unfolded ? (
          <Section title={capitalised(wording.date(date))}>
            <DayPlans date={date} />
          </Section>
        ) : (
          <Text variant="secondary" className="text-center">
            {t('calendar.tapHint')}
          </Text>
        )}
      </Columns>
    </FamilyScreen>
  );
}
