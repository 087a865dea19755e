import Constants from 'expo-constants';
import { Masthead } from '@/components/auth/Masthead';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { Banner, Card, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';

export default function About() {
  const { t } = useText();
  return (
    <SettingsScreen title={t('about.title')}>
      <Masthead />
      <Text variant="secondary" className="text-center">
        {t('about.version', { version: Constants.expoConfig?.version })}
      </Text>
      <Card>
        <Text>{t('auth.independent')}</Text>
        <Text>{t('about.control')}</Text>
        <Text>{t('about.privacy')}</Text>
      </Card>
      <Banner tone="warning" message={t('help.urgent')} />
    </SettingsScreen>
  );
}
