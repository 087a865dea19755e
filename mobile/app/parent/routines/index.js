import { findChild } from '@school-pickup/core/family';
import { router, useLocalSearchParams } from 'expo-router';
import { useSelector } from 'react-redux';
import { FamilyScreen } from '@/components/plans/FamilyScreen';
import { ConfirmRoutine } from '@/components/routines/ConfirmRoutine';
import { RoutineWeek } from '@/components/routines/RoutineWeek';
import { ChipGroup } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { selectFamily } from '@/store/selectors';

export default function Routines() {
  const { t } = useText();
  const family = useSelector(selectFamily);
  const child = findChild(family, useLocalSearchParams().child) ?? family.children[0];
  return (
    <FamilyScreen
      title={t('routines.title')}
      subtitle={t('routines.subtitle')}
      footer={child && <ConfirmRoutine key={child.id} child={child} />}
    >
      {family.children.length > 1 && (
        <ChipGroup
          label={t('editor.children')}
          choices={family.children.map(({ id, name }) => ({ value: id, title: name }))}
          value={child.id}
          onChange={(id) => router.setParams({ child: id })}
        />
      )}
      {child && <RoutineWeek child={child} />}
    </FamilyScreen>
  );
}
