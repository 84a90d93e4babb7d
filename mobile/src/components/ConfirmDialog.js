import { View } from 'react-native';
import { CENTRED, COLUMN, CORNER, SPACE } from '../theme';
import { themedStyles } from '../theme/usePalette';
import Button from './Button';
import Tile from './Tile';
import Veil from './Veil';
import Words from './Words';

export default function ConfirmDialog({ title, consequence, yes, no, onAnswer }) {
  const styles = useStyles();
  return (
    <Veil name={title} onClose={() => onAnswer(false)} animationType="fade" style={styles.around}>
      <View style={styles.dialog}>
        <View style={CENTRED}>
          <Tile icon="alert-circle" tone="error" size={56} />
        </View>
        <Words kind="heading" centred>
          {title}
        </Words>
        <Words kind="strong" colour="supporting" centred>
          {consequence}
        </Words>
        <Button kind="outline" label={no} onPress={() => onAnswer(false)} />
        <Button kind="danger" label={yes} onPress={() => onAnswer(true)} />
      </View>
    </Veil>
  );
}

const useStyles = themedStyles((palette) => ({
  around: { justifyContent: 'center', padding: SPACE.xl },
  dialog: {
    ...COLUMN,
    maxWidth: 380,
    gap: SPACE.md,
    padding: SPACE.xl,
    borderRadius: CORNER.dialog,
    backgroundColor: palette.card,
  },
}));
