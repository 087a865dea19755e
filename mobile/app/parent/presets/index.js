import { router } from 'expo-router';
import { useSelector } from 'react-redux';
import { FamilyGate } from '@/components/plans/FamilyGate';
import { WriteNotice } from '@/components/plans/WriteNotice';
import { PresetRow } from '@/components/presets/PresetRow';
import { Banner, Button, EmptyState, Screen } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { selectFamily, selectReadOnly } from '@/store/selectors';

export default function Presets() {
  const { t } = useText();
  const readOnly = useSelector(selectReadOnly);
  const presets = useSelector((state) => state.presets);
  const { children } = useSelector(selectFamily);
  const newestFirst = children.length ? [...presets].reverse() : [];
  const create = () => router.push('/parent/presets/edit');
  return (
    <Screen
      title={t('presets.title')}
      list={{ data: newestFirst, renderItem: ({ item }) => <PresetRow preset={item} /> }}
      footer={<Button icon="add" title={t('presets.add')} disabled={readOnly} onPress={create} />}
    >
      <FamilyGate>
        {readOnly && <WriteNotice />}
        {presets.length ? (
          <Banner message={t('presets.howToApply')} />
        ) : (
          <EmptyState icon="bookmark-outline" title={t('presets.none')} message={t('presets.noneMessage')} />
        )}
      </FamilyGate>
    </Screen>
  );
}
