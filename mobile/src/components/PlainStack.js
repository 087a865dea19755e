import { Stack } from 'expo-router';
import { memo } from 'react';
import { cn } from '@/utils/theme';

/** Every screen draws its own header. */
export const PlainStack = memo(function PlainStack() {
  return <Stack screenOptions={{ headerShown: false, contentStyle: cn('bg-gray-50') }} />;
});
