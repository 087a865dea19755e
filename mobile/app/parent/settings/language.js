import { LANGUAGES, languageName } from '@school-pickup/core/languages/index';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { Card, ChipGroup, Text } from '@/components/ui';
import { useSettings } from '@/hooks/useSettings';
import { useText } from '@/hooks/useText';

export default function Language() {
  const { t } = useText();
  const [{ language }, change] = useSettings();
  return (
    <SettingsScreen title={t('language.title')}>
      <Card>
        <ChipGroup
          label={t('language.title')}
          choices={[null, ...LANGUAGES].map((value) => ({
            value,
            title: value ? languageName(value) : t('language.device'),
          }))}
          value={language}
          onChange={(value) => change({ language: value })}
        />
      </Card>
      <Text variant="secondary">{t('language.schoolWords')}</Text>
    </SettingsScreen>
  );
}
