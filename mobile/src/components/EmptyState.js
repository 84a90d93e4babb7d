import { StyleSheet, View } from 'react-native';
import { CENTRED, SPACE } from '../theme';
import Button from './Button';
import Tile from './Tile';
import Words from './Words';

/** `action` holds the properties of the button for the next step. */
export default function EmptyState({ icon, tone = 'accent', title, text, action }) {
  return (
    <View style={styles.empty}>
      <Tile icon={icon} tone={tone} size={80} round />
      <Words kind="heading" centred>
        {title}
      </Words>
      <Words colour="supporting" centred>
        {text}
      </Words>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { ...CENTRED, flexGrow: 1, gap: SPACE.md, padding: SPACE.xl },
  action: { paddingHorizontal: SPACE.xl },
});
