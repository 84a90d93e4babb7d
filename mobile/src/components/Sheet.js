import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { say } from '../i18n';
import { COLUMN, CORNER, ROW, SPACE, TOUCH } from '../theme';
import { themedStyles } from '../theme/usePalette';
import IconButton from './IconButton';
import Veil from './Veil';
import Words from './Words';

/** A tap on the veil does not close it, since that would throw away what was typed. */
export default function Sheet({ title, onClose, children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <Veil
      name={title}
      onClose={onClose}
      animationType="slide"
      style={[styles.atBottom, { paddingTop: top }]}
    >
      <View style={[styles.sheet, { paddingBottom: bottom + SPACE.xl }]}>
        <View style={styles.handle} />
        <View style={styles.heading}>
          <Words kind="heading" style={styles.title}>
            {title}
          </Words>
          {onClose && <IconButton icon="close" name={say('common.close')} onPress={onClose} />}
        </View>
        {children}
      </View>
    </Veil>
  );
}

const useStyles = themedStyles((palette) => ({
  atBottom: { justifyContent: 'flex-end' },
  sheet: {
    ...COLUMN,
    gap: SPACE.lg,
    padding: SPACE.lg,
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.page,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginBottom: -SPACE.md,
    borderRadius: 2,
    backgroundColor: palette.outline,
  },
  heading: { ...ROW, minHeight: TOUCH },
  title: { flex: 1 },
}));
