import { StyleSheet, View } from 'react-native';
import { useSpokenOnIos } from '../hooks/useSpokenOnIos';
import { CORNER, ROW, SPACE } from '../theme';
import { usePalette } from '../theme/usePalette';
import Icon from './Icon';
import Words from './Words';

const ICONS = { error: 'alert-circle', warning: 'warning', success: 'checkmark-circle' };

/** A tinted box that a screen reader announces. With no `text` it draws nothing. */
export default function Notice({ text, tone = 'error', icon = ICONS[tone], children }) {
  const { ink, tint } = usePalette().tones[tone];
  useSpokenOnIos(text);
  if (!text) return null;

  return (
    <View style={[styles.box, { backgroundColor: tint, borderColor: ink }]}>
      <Icon name={icon} tone={tone} />
      <View style={styles.body}>
        <Words role="alert" aria-live="assertive" tone={tone}>
          {text}
        </Words>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    ...ROW,
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: CORNER.control,
    borderWidth: StyleSheet.hairlineWidth,
  },
  body: { flex: 1 },
});
