import { cn } from '@/utils/theme';
import { ViewPrimitive as View } from './primitives';

export const Box = ({ className, ...props }) => <View style={cn(className)} {...props} />;

export const Row = ({ className, ...props }) => (
  <View style={cn('flex-row items-center gap-3', className)} {...props} />
);

/** A row that breaks onto more lines when its children do not fit. */
export const Wrap = ({ className, ...props }) => (
  <View style={cn('flex-row flex-wrap items-center gap-2', className)} {...props} />
);

export const Card = ({ className, ...props }) => (
  <View style={cn('gap-3 rounded-2xl border border-gray-200 bg-white p-4', className)} {...props} />
);
