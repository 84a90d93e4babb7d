import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme';
import Card from './Card';
import Words from './Words';

export function GroupLabel({ children }) {
  return (
    <Words kind="group" colour="supporting" style={styles.label}>
      {children}
    </Words>
  );
}

export default function Group({ label, children }) {
  return (
    <View style={styles.group}>
      <GroupLabel>{label}</GroupLabel>
      <Card>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  label: { marginTop: SPACE.sm, marginLeft: SPACE.xs },
});
