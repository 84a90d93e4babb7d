import { View } from 'react-native';
import { say } from '../i18n';
import { CORNER, SPACE } from '../theme';
import { themedStyles } from '../theme/usePalette';
import { joinFacts, showMoment } from '../utils/format';
import Gradient from './Gradient';
import Pill from './Pill';
import Words from './Words';

export default function LoanHistory({ loan }) {
  const styles = useStyles();

  return (
    <View role="list">
      {loan.events.map((event, index) => (
        <View key={index} role="listitem" style={styles.event}>
          <View style={styles.track}>
            <Gradient style={styles.dot} />
            {index < loan.events.length - 1 && <View style={styles.rail} />}
          </View>
          <View style={styles.details}>
            <Pill
              tone="accent"
              label={say(event.waits ? 'history.firstTap' : `history.${event.state}`)}
            />
            <Words>
              {joinFacts(
                event.by === loan.role ? say('history.us') : loan.otherFamilyName,
                event.proof && say(`proof.${event.proof}`),
              )}
            </Words>
            <Words kind="small" colour="supporting">
              {showMoment(event.createdAt)}
            </Words>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  event: { flexDirection: 'row', gap: SPACE.md },
  track: { alignItems: 'center' },
  dot: { width: 16, height: 16, marginVertical: SPACE.xs, borderRadius: CORNER.round },
  rail: { flex: 1, width: 2, backgroundColor: palette.chosen },
  details: { flex: 1, alignItems: 'flex-start', gap: SPACE.xs, paddingBottom: SPACE.lg },
}));
