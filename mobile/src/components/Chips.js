import { View } from 'react-native';
import { CORNER, SPACE } from '../theme';
import { themedStyles } from '../theme/usePalette';
import Control from './Control';
import Words from './Words';

const AS_CHOICES = { group: 'radiogroup', item: 'radio', state: 'aria-checked' };
const AS_SEGMENTS = { group: 'tablist', item: 'tab', state: 'aria-selected' };

/** One choice among `choices` ({value, label}). As `segments` they share a row and switch views. */
export default function Chips({ name, choices, value, onChange, segments }) {
  const styles = useStyles();
  const roles = segments ? AS_SEGMENTS : AS_CHOICES;

  return (
    <View role={roles.group} aria-label={name} style={styles.group}>
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        return (
          <Control
            key={choice.value}
            name={choice.label}
            role={roles.item}
            {...{ [roles.state]: isChosen }}
            onPress={() => onChange(choice.value)}
            style={[styles.chip, segments && styles.segment, isChosen && styles.chosen]}
          >
            <Words kind="strong" centred colour="supporting" tone={isChosen && 'accent'}>
              {choice.label}
            </Words>
          </Control>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  segment: { flexGrow: 1 },
  chosen: { borderColor: palette.accent, backgroundColor: palette.chosen },
}));
