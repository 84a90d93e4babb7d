import { View } from 'react-native';
import { CENTRED } from '../theme';
import { usePalette } from '../theme/usePalette';
import Gradient from './Gradient';
import Icon from './Icon';

/** An icon on a tone's tint, or with no tone on the main gradient. */
export default function Tile({ icon, tone, size = 36, round }) {
  const { tones } = usePalette();
  const shape = { ...CENTRED, width: size, height: size, borderRadius: size * (round ? 0.5 : 0.3) };
  const Surface = tone ? View : Gradient;
  return (
    <Surface style={[shape, tone && { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={size / 2} tone={tone} colour="onAction" />
    </Surface>
  );
}
