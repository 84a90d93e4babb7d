import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useConfirm } from '../context/confirm';
import { say } from '../i18n';
import { useMoveLoanMutation } from '../store/server';
import { SPACE } from '../theme';
import { backwardStep, forwardStep } from '../utils/loanSteps';
import Button from './Button';
import { announceProblem } from './Toasts';

/** The buttons for whatever the server says that this family may do next. */
export default function LoanActions({ loan }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [moveLoan, { isLoading, originalArgs }] = useMoveLoanMutation();
  const forward = forwardStep(loan);
  const backward = backwardStep(loan);
  if (!forward && !backward) return null;

  async function move({ to }) {
    const { error } = await moveLoan({ id: loan.id, to });
    if (error) announceProblem(error.message);
  }

  async function backOut() {
    const agreed = await confirm({
      title: say(`confirm.${backward.kind}`),
      consequence: say('confirm.loanEnds', { title: loan.title }),
      yes: say(`confirm.${backward.kind}.yes`),
      no: say('confirm.keepLoan'),
    });
    if (agreed) await move(backward);
  }

  const stateOf = (step) => ({
    label: step.label,
    disabled: isLoading,
    busy: isLoading && originalArgs.to === step.to,
  });

  return (
    <View style={styles.buttons}>
      {backward && (
        <Button kind="outline" style={styles.narrow} onPress={backOut} {...stateOf(backward)} />
      )}
      {forward && (
        <Button
          icon={forward.scans ? 'barcode-outline' : 'checkmark'}
          style={styles.wide}
          onPress={() =>
            forward.scans ? navigation.navigate('LoanScan', { loanId: loan.id }) : move(forward)
          }
          {...stateOf(forward)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACE.sm },
  narrow: { flexGrow: 1 },
  wide: { flexGrow: 4, flexShrink: 1 },
});
