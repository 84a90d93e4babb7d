import { useIsWaitingToSend } from '../hooks/useLoan';
import { say } from '../i18n';
import { useFamilyQuery } from '../store/server';
import { CORNER, SPACE } from '../theme';
import { themedStyles } from '../theme/usePalette';
import { showMoment } from '../utils/format';
import { pillFor, waitingPill, whatHappensNext } from '../utils/loanSteps';
import Card from './Card';
import Cover from './Cover';
import ListRow from './ListRow';
import LoanActions from './LoanActions';
import Words from './Words';

export default function LoanCard({ loan, onPress }) {
  const styles = useStyles();
  const isWaiting = useIsWaitingToSend(loan.id);
  const child = useFamilyQuery().data?.children.find(({ id }) => id === loan.borrowerChildId);
  const parties = say(child ? 'loan.forChild' : `loan.as.${loan.role}`, {
    family: loan.otherFamilyName,
    child: child?.nickname,
  });

  return (
    <Card>
      <ListRow
        picture={<Cover book={loan} />}
        title={loan.title}
        lines={[parties, showMoment(loan.updatedAt)]}
        pill={isWaiting ? waitingPill() : pillFor(loan)}
        onPress={onPress}
      />
      <Words style={styles.inset}>{isWaiting ? say('outbox.saved') : whatHappensNext(loan)}</Words>
      {!isWaiting && <LoanActions loan={loan} />}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  inset: {
    padding: SPACE.md,
    borderRadius: CORNER.control,
    overflow: 'hidden',
    backgroundColor: palette.page,
  },
}));
