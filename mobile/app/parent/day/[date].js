import { isDate } from '@school-pickup/core/calendar/dates';
import { findChild } from '@school-pickup/core/family';
import { capitalised } from '@school-pickup/core/wording/index';
import { router, useLocalSearchParams } from 'expo-router';
import { useSelector } from 'react-redux';
import { RangeLoader } from '@/components/calendar/RangeLoader';
import { DayPlans } from '@/components/day/DayPlans';
import { FamilyScreen } from '@/components/plans/FamilyScreen';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { selectFamily, selectToday } from '@/store/selectors';

export default function DayDetail() {
  const { t, wording } = useText();
  const { date, child: childId } = useLocalSearchParams();
  const family = useSelector(selectFamily);
  const today = useSelector(selectToday);

  if (!isDate(date)) {
    return (
      <Screen title={t('dayDetail.title')}>
        <EmptyState
          icon="calendar-outline"
          title={t('dayDetail.badDate')}
          message={t('dayDetail.badDateMessage')}
        >
          <Button title={t('dayDetail.openCalendar')} onPress={() => router.replace('/parent/calendar')} />
        </EmptyState>
      </Screen>
    );
  }

  const child = findChild(family, childId);
  const unknown = Boolean(childId) && !child;
  const thisYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    <FamilyScreen
      title={capitalised(wording.date(date, thisYear ? 'long' : 'full'))}
      subtitle={date === today && t('today.today')}
    >
      <RangeLoader from={date} to={date} />
      {unknown ? (
        <EmptyState
          icon="person-outline"
          title={t('dayDetail.unknownChild')}
          message={t('dayDetail.unknownChildMessage')}
        />
      ) : (
        <DayPlans date={date} only={child} />
      )}
      {(unknown || (child && family.children.length > 1)) && (
        <Button
          variant="tinted"
          icon="people-outline"
          title={t('dayDetail.seeAll')}
          onPress={() => router.setParams({ child: undefined })}
        />
      )}
    </FamilyScreen>
  );
}
