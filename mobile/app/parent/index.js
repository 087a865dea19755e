import { capitalised } from '@school-pickup/core/wording/index';
import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ChildCard } from '@/components/plans/ChildCard';
import { Deadlines } from '@/components/plans/Deadlines';
import { FamilyGate } from '@/components/plans/FamilyGate';
import { ConnectionNotice, LastUpdated } from '@/components/plans/Freshness';
import { SendNotices } from '@/components/plans/SendNotices';
import { QuickActions } from '@/components/today/QuickActions';
import { WeekStrip } from '@/components/today/WeekStrip';
import { Columns, IconButton, Screen } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useText } from '@/hooks/useText';
import { refresh } from '@/store/actions/refresh';
import { selectFamily, selectReadOnly, selectShownDate, selectToday } from '@/store/selectors';
import { openDay } from '@/utils/navigation';

export default function Today() {
  const { t, wording } = useText();
  const dispatch = useDispatch();
  const { children } = useSelector(selectFamily);
  const readOnly = useSelector(selectReadOnly);
  const today = useSelector(selectToday);
  const home = useSelector(selectShownDate);
  const refreshing = useAction(() => dispatch(refresh()));

  // A day picked in the strip holds only until Today itself moves on.
  const [picked, setPicked] = useState(null);
  const pick = useCallback((date) => setPicked({ date, home }), [home]);
  const date = picked?.home === home ? picked.date : home;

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
      <FamilyGate>
        <ConnectionNotice />
        <SendNotices />
        <LastUpdated />
        <Columns
          side={
            <>
              <WeekStrip key={home} home={home} selected={date} onSelect={pick} />
              <Deadlines date={date} />
            </>
          }
        >
          {children.map((child) => (
            <ChildCard key={child.id} child={child} date={date} onOpen={() => openDay(date, child.id)} />
          ))}
        </Columns>
        <QuickActions />
      </FamilyGate>
    </Screen>
  );
}
