import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette } from '../theme/usePalette';

/** Always decoration: the control or text beside it carries the meaning. */
export default function Icon({ name, size = 20, colour = 'text', tone }) {
  const palette = usePalette();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tone ? palette.tones[tone].ink : palette[colour]}
    />
  );
}
