import { capitalised } from '@school-pickup/core/wording/index';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ComingUpCard } from '@/components/calendar/ComingUpCard';
import { MonthBrowser } from '@/components/calendar/MonthBrowser';
import { DayPlans } from '@/components/day/DayPlans';
import { FamilyScreen } from '@/components/plans/FamilyScreen';
import { Columns, Section } from '@/components/ui';
import { useComingUp } from '@/hooks/useComingUp';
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
  const entries = useComingUp();

  return (
    <FamilyScreen
      wide
      title={t('calendar.title')}
      subtitle={t('calendar.tapHint')}
      list={{ data: entries, rowClassName: 'pb-2', renderItem: ({ item }) => <ComingUpCard entry={item} /> }}
    >
      <Columns
        side={<MonthBrowser selected={unfolded ? [date] : []} onPress={unfolded ? setPicked : openDay} />}
      >
        {unfolded && (
          <Section title={capitalised(wording.date(date))}>
            <DayPlans date={date} />
          </Section>
        )}
      </Columns>
      <Section title={t('comingUp.title')} subtitle={!entries.length && t('comingUp.none')} />
    </FamilyScreen>
  );
}
