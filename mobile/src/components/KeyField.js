import { useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { caretAfterEdit, formatKey } from '@books/rules/key';
import { say } from '../i18n';
import { SPACE } from '../theme';
import { themedStyles } from '../theme/usePalette';
import Field from './Field';

const LARGEST_TYPE = 26;

export default function KeyField({ value, onChange, ...field }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [selection, setSelection] = useState();

  function edit(typed) {
    const formatted = formatKey(typed);
    const caret = caretAfterEdit(value, typed);
    // Re-formatting throws the caret to the end, so after a correction it is put back.
    setSelection(caret < formatted.length ? { start: caret, end: caret } : undefined);
    onChange(formatted);
  }

  return (
    <Field
      label={say('key.label')}
      placeholder="XXXX-XXXX-XXXX"
      value={value}
      selection={selection}
      onChangeText={edit}
      onSelectionChange={() => setSelection(undefined)}
      autoCapitalize="characters"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      // Android keyboards do not learn what is typed as a password.
      keyboardType={Platform.select({ android: 'visible-password', ios: 'ascii-capable' })}
      enterKeyHint="go"
      // Already sized to fill the width, so any larger and the key would be cut off.
      allowFontScaling={false}
      style={[styles.key, { fontSize: Math.min(LARGEST_TYPE, width / 15) }]}
      {...field}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  key: {
    minHeight: 64,
    paddingHorizontal: SPACE.xs,
    color: palette.accent,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontWeight: '800',
    letterSpacing: 3,
    textAlign: 'center',
  },
}));
