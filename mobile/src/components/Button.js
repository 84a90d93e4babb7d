import { ActivityIndicator, StyleSheet } from 'react-native';
import { CORNER, ROW, SPACE } from '../theme';
import { themedStyles, usePalette } from '../theme/usePalette';
import Control from './Control';
import Gradient from './Gradient';
import Icon from './Icon';
import Words from './Words';

const INKS = { main: 'onAction', danger: 'onAction', outline: 'text', quiet: 'accent' };

export default function Button({ label, kind = 'main', icon, busy, disabled, style, ...control }) {
  const styles = useStyles();
  const palette = usePalette();
  const ink = INKS[kind];

  return (
    <Control
      name={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], style]}
      {...control}
    >
      {kind === 'main' && <Gradient style={StyleSheet.absoluteFill} />}
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} colour={ink} />
      )}
      <Words kind="strong" colour={ink} centred style={styles.label}>
        {label}
      </Words>
    </Control>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    ...ROW,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.control,
    overflow: 'hidden',
  },
  main: { minHeight: 50, backgroundColor: palette.brand },
  danger: { minHeight: 50, backgroundColor: palette.danger },
  outline: { minHeight: 50, borderWidth: 1, borderColor: palette.outline },
  label: { flexShrink: 1 },
}));
