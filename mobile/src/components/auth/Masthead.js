import { Box, Icon, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';

export function Masthead() {
  const { t } = useText();
  return (
    <Box className="items-center gap-1">
      <Box className="mb-2 h-16 w-16 items-center justify-center rounded-2xl bg-indigo-600">
        <Icon name="school" size={34} ink="white" />
      </Box>
      <Text variant="hero" heading={1} className="text-center">
        School Pickup
      </Text>
      <Text className="text-center text-gray-600">{t('auth.tagline')}</Text>
    </Box>
  );
}
