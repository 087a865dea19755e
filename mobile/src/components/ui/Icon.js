import Ionicons from '@expo/vector-icons/Ionicons';
import { color } from '@/utils/theme';

export const Icon = ({ name, size = 20, ink = 'gray-600' }) => (
  <Ionicons aria-hidden name={name} size={size} color={color(ink)} />
);
