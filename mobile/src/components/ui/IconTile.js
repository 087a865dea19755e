import { TONES } from '@/utils/theme';
import { Box } from './Box';
import { Icon } from './Icon';

export const IconTile = ({ name, tone = 'primary', large }) => (
  <Box
    className={[
      'items-center justify-center',
      large ? 'h-20 w-20 rounded-2xl' : 'h-10 w-10 rounded-xl',
      TONES[tone].tint,
    ]}
  >
    <Icon name={name} size={large ? 40 : 20} ink={TONES[tone].ink} />
  </Box>
);
