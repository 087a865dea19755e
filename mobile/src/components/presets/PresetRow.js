import { router } from 'expo-router';
import { Card } from '@/components/ui';
import { PresetSummary } from './PresetSummary';

export function PresetRow({ preset }) {
  const edit = () => router.push({ pathname: '/parent/presets/edit', params: { id: preset.id } });
  return (
    <Card>
      <PresetSummary preset={preset} onPress={edit} />
    </Card>
  );
}
