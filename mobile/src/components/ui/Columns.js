import { useUnfolded } from '@/hooks/useUnfolded';
import { Box } from './Box';

/** `side` above the children, or beside them when unfolded. Folding keeps both mounted. */
export function Columns({ side, children }) {
  const unfolded = useUnfolded();
  return (
    <Box className={['gap-4', unfolded && 'flex-row items-start']}>
      <Box className={['gap-4', unfolded && 'w-[42%]']}>{side}</Box>
      <Box className={['gap-4', unfolded && 'flex-1']}>{children}</Box>
    </Box>
  );
}
