import { Stack } from 'expo-router';
import { cn } from '@/utils/theme';

/** Every screen draws its own header. */
export const PlainStack = () => (
  <Stack screenOptions={{ headerShown: false, contentStyle: cn('bg-gray-50') }} />
);
