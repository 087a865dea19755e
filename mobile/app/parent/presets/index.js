import { router } from 'expo-router';
import { useSelector } from 'react-redux';
import { FamilyGate } from '@/components/plans/FamilyGate';
import { WriteNotice } from '@/components/plans/WriteNotice';
import { PresetRow } from '@/components/presets/PresetRow';
import { Banner, Button, EmptyState, Screen, Text } from '@/components/ui';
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
      // Only text lies where Save preset was, so that a double tap on it opens nothing.
      footer={
        <Text variant="secondary" className="min-h-[52px] py-2 text-center">
          {t('presets.kept')}
        </Text>
      }
    >
      <FamilyGate>
        {readOnly && <WriteNotice />}
        {presets.length ? (
          <Banner message={t('presets.howToApply')} />
        ) : (
          <EmptyState icon="bookmark-outline" title={t('presets.none')} message={t('presets.noneMessage')} />
        )}
        <Button icon="add" title={t('presets.add')} disabled={readOnly} onPress={create} />
      </FamilyGate>
    </Screen>
  );
}
