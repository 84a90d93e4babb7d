import { LinearGradient } from 'expo-linear-gradient';
import { usePalette } from '../theme/usePalette';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

export default function Gradient({ colours, ...view }) {
  const palette = usePalette();
  return <LinearGradient colors={colours ?? palette.action} {...DIAGONAL} {...view} />;
}
