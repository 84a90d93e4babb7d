import { ScrollView, View } from 'react-native';
import { CORNER, SPACE } from '../theme';
import { themedStyles } from '../theme/usePalette';
import Control from './Control';
import Words from './Words';

const KINDS = {
  choice: { group: 'radiogroup', item: 'radio', state: 'aria-checked' },
  segments: { group: 'tablist', item: 'tab', state: 'aria-selected' },
  actions: { group: 'group', item: 'button' },
};

/** Pills for `choices` ({value, label}): one choice, segments that switch views, or actions. */
export default function Chips({ name, kind = 'choice', choices, value, onChange, inOneRow }) {
  const styles = useStyles();
  const roles = KINDS[kind];

  const chips = (
    <View role={roles.group} aria-label={name} style={[styles.group, !inOneRow && styles.wrapping]}>
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        return (
          <Control
            key={choice.value}
            name={choice.label}
            role={roles.item}
            {...(roles.state && { [roles.state]: isChosen })}
            onPress={() => onChange(choice.value)}
            style={[styles.chip, styles[kind], isChosen && styles.chosen]}
          >
            <Words
              kind="strong"
              centred
              colour={kind === 'actions' ? 'accent' : 'supporting'}
              tone={isChosen && 'accent'}
            >
              {choice.label}
            </Words>
          </Control>
        );
      })}
    </View>
  );
  return inOneRow ? <ScrollView horizontal>{chips}</ScrollView> : chips;
}

const useStyles = themedStyles((palette) => ({
  group: { flexDirection: 'row', gap: SPACE.sm },
  wrapping: { flexWrap: 'wrap' },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  segments: { flexGrow: 1 },
  actions: { paddingHorizontal: SPACE.md, borderColor: palette.outline },
  chosen: { borderColor: palette.accent, backgroundColor: palette.chosen },
}));
