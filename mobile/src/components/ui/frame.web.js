import { cn } from '@/utils/theme';
import { Box } from './Box';

export const SafeFrame = ({ children }) => <main className="box safe-area flex-1 bg-white">{children}</main>;

// Both scrollers take the focus, since a keyboard can scroll a region only then.
export const scrollProps = ({ className }) => ({
  tabIndex: 0,
  style: cn('flex-1 bg-gray-50'),
  contentContainerStyle: cn(className),
});

export const Scroller = ({ className, children }) => (
  <div tabIndex={0} className="box flex-1 overflow-y-auto overflow-x-hidden bg-gray-50">
    <Box className={className}>{children}</Box>
  </div>
);
