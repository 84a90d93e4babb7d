import { StyleSheet, View } from 'react-native';
import { useSpokenOnIos } from '../hooks/useSpokenOnIos';
import { SPACE } from '../theme';
import Words from './Words';

/** A label above an input, and its error or hint below. */
export default function Labelled({ label, hint, problem, children }) {
  useSpokenOnIos(problem);
  return (
    <View style={styles.field}>
      <Words kind="strong">{label}</Words>
      {children}
      {problem ? (
        <Words role="alert" aria-live="assertive" tone="error">
          {problem}
        </Words>
      ) : (
        hint && (
          <Words kind="small" colour="supporting">
            {hint}
          </Words>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.sm } });
