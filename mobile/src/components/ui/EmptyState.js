import { ActivityIndicator } from 'react-native';
import { useText } from '@/hooks/useText';
import { color } from '@/utils/theme';
import { Box } from './Box';
import { IconTile } from './IconTile';
import { Text } from './Text';

export function EmptyState({ icon, tone = 'neutral', title, message, children }) {
  return (
    <Box className="items-center gap-3 px-4 py-8">
      <IconTile large name={icon} tone={tone} />
      <Text variant="section" heading={2} className="max-w-full text-center">
        {title}
      </Text>
      {message ? <Text className="max-w-full text-center text-gray-600">{message}</Text> : null}
      {children}
    </Box>
  );
}

export function Loading() {
  const { t } = useText();
  return (
    <Box className="py-12">
      <ActivityIndicator size="large" color={color('indigo-600')} aria-label={t('common.loading')} />
    </Box>
  );
}
