import { Pressable, StyleSheet } from 'react-native';
import { TOUCH } from '../theme';

/** Everything that can be tapped: named for screen readers, thumb-sized, and visibly pressed. */
export default function Control({
  name,
  namedByItsText,
  role = 'button',
  style,
  disabled,
  ...pressable
}) {
  if (!name && !namedByItsText) throw new Error('A control needs a name.');
  return (
    <Pressable
      role={role}
      aria-label={name}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.faded]}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH, justifyContent: 'center' },
  faded: { opacity: 0.55 },
});
