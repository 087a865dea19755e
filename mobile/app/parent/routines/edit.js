import { findChild } from '@school-pickup/core/family';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { FamilyGate } from '@/components/plans/FamilyGate';
import { RoutineEditor } from '@/components/routines/RoutineEditor';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { refreshUnlessRunning } from '@/store/actions/refresh';
import { selectFamily } from '@/store/selectors';

export default function EditRoutine() {
  const { t } = useText();
  const dispatch = useDispatch();
  const params = useLocalSearchParams();
  const child = findChild(useSelector(selectFamily), params.child);
  useEffect(() => {
    dispatch(refreshUnlessRunning());
  }, [dispatch]);

  // A new link starts a new form.
  if (child)
    return (
      <RoutineEditor key={JSON.stringify(Object.entries(params).sort())} child={child} params={params} />
    );
  return (
    <Screen title={t('routines.editTitle')}>
      <FamilyGate>
        <EmptyState
          icon="person-outline"
          title={t('dayDetail.unknownChild')}
          message={t('dayDetail.unknownChildMessage')}
        >
          <Button title={t('routines.seeAll')} onPress={() => router.dismissTo('/parent/routines')} />
        </EmptyState>
      </FamilyGate>
    </Screen>
  );
}
