import { router } from 'expo-router';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useText } from '@/hooks/useText';

export default function NotFound() {
  const { t } = useText();
  return (
    <Screen centred title="School Pickup" onBack={null}>
      <EmptyState icon="compass-outline" title={t('common.notFound')}>
        <Button title={t('common.toToday')} onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
