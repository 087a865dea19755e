import { capitalised } from '@school-pickup/core/wording/index';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ChildCard } from '@/components/plans/ChildCard';
import { FamilyGate } from '@/components/plans/FamilyGate';
import { ConnectionNotice, LastUpdated } from '@/components/plans/Freshness';
import { SendNotices } from '@/components/plans/SendNotices';
import { OtherDays, UnconfirmedRoutines } from '@/components/today/Pointers';
import { OTHER_SCREENS, PLAN_SCREENS, QuickActions } from '@/components/today/QuickActions';
import { WeekStrip } from '@/components/today/WeekStrip';
import { Button, Columns, IconButton, Screen } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useChosenDate } from '@/hooks/useChosenDate';
import { usePlans } from '@/hooks/usePlans';
import { useText } from '@/hooks/useText';
import { refresh, refreshUnlessRunning } from '@/store/actions/refresh';
import { selectReadOnly, selectShownDate, selectToday } from '@/store/selectors';
import { openDay } from '@/utils/navigation';

/** Apart from Today, since a focus effect redraws its component once on mounting. It draws nothing. */
function RefreshInFront() {
  const dispatch = useDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(refreshUnlessRunning());
    }, [dispatch]),
  );
  return null;
}

export default function Today() {
  const { t, wording } = useText();
  const dispatch = useDispatch();
  const { family, dayOf } = usePlans();
  const readOnly = useSelector(selectReadOnly);
  const today = useSelector(selectToday);
  const home = useSelector(selectShownDate);
  const refreshing = useAction(() => dispatch(refresh()));
  const [date, pick] = useChosenDate(home);
  const days = family.children.map((child) => dayOf(child, date));

  return (
    <Screen
      wide
      overline={t(date === today ? 'today.today' : date === home ? 'today.nextDay' : 'today.otherDay')}
      title={capitalised(wording.date(date))}
      onBack={null}
      onRefresh={refreshing.run}
      refreshing={refreshing.busy}
      actions={
        <>
          {!readOnly && (
            <IconButton
              icon="refresh"
              label={t('today.refresh')}
              busy={refreshing.busy}
              onPress={refreshing.run}
            />
          )}
          <IconButton
            icon="settings-outline"
            label={t('today.settings')}
            onPress={() => router.push('/parent/settings')}
          />
        </>
      }
    >
      <RefreshInFront />
      <FamilyGate>
        <ConnectionNotice />
        <SendNotices />
        <Columns
          compact
          side={
            <>
              <QuickActions screens={PLAN_SCREENS} />
              <WeekStrip key={home} home={home} selected={date} onSelect={pick} />
              {date !== home && (
                <Button
                  small
                  variant="tinted"
                  icon="arrow-undo-outline"
                  title={t(home === today ? 'today.backToToday' : 'today.backToNextDay')}
                  onPress={() => pick(home)}
                />
              )}
              <LastUpdated />
            </>
          }
        >
          <OtherDays date={date} />
          {days.map((day) => (
            <ChildCard key={day.childId} day={day} onOpen={() => openDay(date, day.childId)} />
          ))}
          <UnconfirmedRoutines />
          <QuickActions screens={OTHER_SCREENS} />
        </Columns>
      </FamilyGate>
    </Screen>
  );
}
