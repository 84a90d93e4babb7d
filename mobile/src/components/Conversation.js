import { useState } from 'react';
import { View } from 'react-native';
import { say } from '../i18n';
import { CORNER, SPACE } from '../theme';
import { themedStyles } from '../theme/usePalette';
import { joinFacts, showMoment, wordsFor } from '../utils/format';
import Button from './Button';
import Words from './Words';

const LATEST = 6;

export default function Conversation({ loan }) {
  const styles = useStyles();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? loan.messages : loan.messages.slice(-LATEST);
  const ourId = loan.role === 'lender' ? loan.lenderFamilyId : loan.borrowerFamilyId;
  if (!shown.length) return <Words colour="supporting">{say('messages.none')}</Words>;

  return (
    <>
      {shown.length < loan.messages.length && (
        <Button kind="quiet" label={say('messages.earlier')} onPress={() => setShowsAll(true)} />
      )}
      {shown.map((message) => {
        const isOurs = message.fromFamilyId === ourId;
        return (
          <View key={message.id} style={[styles.bubble, isOurs && styles.ours]}>
            <Words kind="strong">{wordsFor(message)}</Words>
            <Words kind="small" tone="plain">
              {joinFacts(
                isOurs ? say('history.us') : loan.otherFamilyName,
                showMoment(message.createdAt),
              )}
            </Words>
          </View>
        );
      })}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '88%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.control,
    backgroundColor: palette.page,
  },
  ours: { alignSelf: 'flex-end', backgroundColor: palette.chosen },
}));
