import { useUnfolded } from '@/hooks/useUnfolded';
import { Box } from './Box';

/** `side` above the children, or beside them when unfolded. Folding keeps both mounted. */
export function Columns({ side, compact, children }) {
  const gap = compact ? 'gap-2' : 'gap-4';
  const unfolded = useUnfolded();
  return (
    <Box className={[gap, unfolded && 'flex-row items-start gap-4']}>
      <Box className={[gap, unfolded && 'w-[42%]']}>{side}</Box>
      <Box className={[gap, unfolded && 'flex-1']}>{children}</Box>
    </Box>
  );
}
