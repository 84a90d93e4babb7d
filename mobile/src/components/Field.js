import { TextInput } from 'react-native';
import { CORNER, SPACE } from '../theme';
import { themedStyles, usePalette } from '../theme/usePalette';
import Labelled from './Labelled';

export default function Field({ label, hint, problem, style, ...input }) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Labelled label={label} hint={hint} problem={problem}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(problem)}
        accessibilityHint={problem ?? hint}
        autoComplete="off"
        keyboardAppearance={palette.scheme}
        placeholderTextColor={palette.supporting}
        style={[styles.input, style, problem && styles.invalid]}
        {...input}
      />
    </Labelled>
  );
}

const useStyles = themedStyles((palette) => ({
  input: {
    minHeight: 50,
    paddingHorizontal: SPACE.lg,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    color: palette.text,
    // Any smaller and a phone's browser zooms in on the field.
    fontSize: 16,
  },
  invalid: { borderColor: palette.tones.error.ink },
}));
