import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { FamilyGate } from '@/components/plans/FamilyGate';
import { PresetEditor } from '@/components/presets/PresetEditor';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { selectFamily } from '@/store/selectors';

function EditorFor({ id }) {
  const { t } = useText();
  const family = useSelector(selectFamily);
  // As it was on opening, so that the screen outlasts its own Delete.
  const [preset] = useState(useSelector((state) => state.presets.find((other) => other.id === id)));

  if (!family.children.length || (id && !preset)) {
    return (
      <Screen title={t('presets.title')}>
        <FamilyGate>
          <EmptyState icon="bookmark-outline" title={t('presets.unknown')}>
            <Button title={t('presets.seeAll')} onPress={() => router.dismissTo('/parent/presets')} />
          </EmptyState>
        </FamilyGate>
      </Screen>
    );
  }
  return <PresetEditor preset={preset} />;
}

export default function EditPreset() {
  const { id } = useLocalSearchParams();
  return <EditorFor key={id} id={id} />;
}
