import { useState } from 'react';
import { View } from 'react-native';
import { PIN_DIGITS } from '@books/rules/pin';
import { say } from '../i18n';
import { CENTRED, CORNER, ROW, SPACE } from '../theme';
import { themedStyles } from '../theme/usePalette';
import Control from './Control';
import Icon from './Icon';
import Words from './Words';

const DIGITS = [...'1234567890'];

/** Buttons and not a text box, so that no keyboard or password manager can remember the PIN. */
export default function PinPad({ onPin }) {
  const styles = useStyles();
  const [pin, setPin] = useState('');

  function press(digit) {
    const longer = pin + digit;
    setPin(longer.length < PIN_DIGITS ? longer : '');
    if (longer.length === PIN_DIGITS) onPin(longer);
  }

  return (
    <View style={styles.pad}>
      <View
        accessible
        role="img"
        aria-label={say('pin.progress', { count: pin.length, length: PIN_DIGITS })}
        style={styles.dots}
      >
        {Array.from({ length: PIN_DIGITS }, (_, place) => (
          <View key={place} style={[styles.dot, place < pin.length && styles.filled]} />
        ))}
      </View>
      {DIGITS.map((digit) => (
        <Control
          key={digit}
          name={digit}
          style={[styles.key, styles.digit]}
          onPress={() => press(digit)}
        >
          <Words kind="strong" style={styles.numeral}>
            {digit}
          </Words>
        </Control>
      ))}
      <Control name={say('pin.erase')} style={styles.key} onPress={() => setPin(pin.slice(0, -1))}>
        <Icon name="backspace-outline" size={24} />
      </Control>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pad: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    width: 80 * 3 + SPACE.sm * 2,
  },
  dots: { ...ROW, justifyContent: 'center', gap: SPACE.lg, width: '100%', marginBottom: SPACE.sm },
  dot: {
    width: 16,
    height: 16,
    borderRadius: CORNER.round,
    borderWidth: 2,
    borderColor: palette.accent,
  },
  filled: { backgroundColor: palette.accent },
  key: { ...CENTRED, width: 80, minHeight: 52 },
  digit: {
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  numeral: { fontSize: 22, lineHeight: 28 },
}));
