import { View } from 'react-native';
import { CORNER, SPACE } from '../theme';
import { themedStyles } from '../theme/usePalette';

export default function Card({ style, ...view }) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...view} />;
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.frosted,
  },
}));
