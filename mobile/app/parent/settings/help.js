import { router } from 'expo-router';
import { Questions } from '@/components/settings/Questions';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { Banner, Button } from '@/components/ui';
import { useText } from '@/hooks/useText';

export default function Help() {
  const { t } = useText();
  return (
    <SettingsScreen title={t('help.title')}>
      <Banner tone="warning" message={t('help.urgent')}>
        <Button
          small
          variant="outline"
          title={t('today.go.school')}
          onPress={() => router.push('/parent/school')}
        />
      </Banner>
      <Questions />
    </SettingsScreen>
  );
}
