import { Text } from 'react-native';
import { TYPE } from '../theme';
import { usePalette } from '../theme/usePalette';

const LEVELS = { entryTitle: 1, title: 1, heading: 2, group: 2 };

/** All text. `colour` names a palette colour, and `tone` the ink of a tinted surface. */
export default function Words({ kind = 'body', colour = 'text', tone, centred, style, ...text }) {
  const palette = usePalette();
  const look = {
    color: tone ? palette.tones[tone].ink : palette[colour],
    // In a centred column, a long word would otherwise run off both sides.
    maxWidth: '100%',
    textAlign: centred ? 'center' : undefined,
  };
  const heading = LEVELS[kind] && { role: 'heading', 'aria-level': LEVELS[kind] };
  return <Text {...heading} {...text} style={[TYPE[kind], look, style]} />;
}
