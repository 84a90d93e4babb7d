import { StyleSheet, View } from 'react-native';
import { ROW, SPACE } from '../theme';
import Control from './Control';
import Icon from './Icon';
import Pill from './Pill';
import Words from './Words';

/** A picture, a bold title, supporting lines and a status pill. With `onPress` it is a control. */
export default function ListRow({ picture, title, lines = [], pill, onPress }) {
  const shown = lines.filter(Boolean);
  const Row = onPress ? Control : View;
  const control = onPress && { namedByItsText: true, onPress };

  return (
    <Row style={styles.row} {...control}>
      {picture}
      <View style={styles.details}>
        <View style={styles.texts}>
          <Words kind="strong">{title}</Words>
          {shown.map((line, index) => (
            <Words key={index} kind="small" colour="supporting">
              {line}
            </Words>
          ))}
        </View>
        {pill && <Pill {...pill} />}
      </View>
      {onPress && !pill && <Icon name="chevron-forward" colour="supporting" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW, gap: SPACE.md },
  // The pill drops below the text when there is no room beside it.
  details: { ...ROW, flex: 1, flexWrap: 'wrap', gap: SPACE.xs },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: 2 },
});
