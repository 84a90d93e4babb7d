import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useConfirm } from '../context/confirm';
import { useGrownUp } from '../context/grownUp';
import { moveLoan } from '../store/outbox';
import { SPACE } from '../theme';
import { backingOutWording, backwardStep, forwardStep } from '../utils/loanSteps';
import Button from './Button';
import { announceProblem } from './Toasts';

/** The buttons for whatever the server says that this family may do next. */
export default function LoanActions({ loan }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isGrownUp = useGrownUp();
  const [taking, setTaking] = useState(null);
  const forward = forwardStep(loan);
  const backward = backwardStep(loan);
  if (!forward && !backward) return null;

  async function take({ to, kind, scans }) {
    // The book in front of the camera is its own proof. Every other step needs a parent.
    if (scans) return navigation.navigate('LoanScan', { loanId: loan.id });
    if (!(await isGrownUp())) return;
    if (kind && !(await confirm(backingOutWording(kind, loan)))) return;

    setTaking(to);
    const { refusal } = await dispatch(moveLoan(loan, { to }));
    setTaking(null);
    if (refusal) announceProblem(refusal);
  }

  const buttonFor = (step) => ({
    label: step.label,
    disabled: Boolean(taking),
    busy: taking === step.to,
    onPress: () => take(step),
  });

  return (
    <View style={styles.buttons}>
      {backward && <Button kind="outline" style={styles.narrow} {...buttonFor(backward)} />}
      {forward && (
        <Button
          icon={forward.scans ? 'barcode-outline' : 'checkmark'}
          style={styles.wide}
          {...buttonFor(forward)}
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
