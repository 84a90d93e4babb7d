import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../theme';
import { usePalette } from '../theme/usePalette';
import Words from './Words';

export default function Pill({ label, tone }) {
  const { tones } = usePalette();
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
      <Words kind="badge" tone={tone}>
        {label}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.round,
  },
});
