import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { say } from '../i18n';
import { choosePin } from '../store/parentPin';
import Button from './Button';
import Notice from './Notice';
import PinPad from './PinPad';
import Sheet from './Sheet';
import Words from './Words';

export function ChoosePin({ onChosen }) {
  const dispatch = useDispatch();
  const [{ first, problem }, setStep] = useState({});

  const save = (pin) =>
    dispatch(choosePin(pin)).then(onChosen, (error) => setStep({ problem: error.message }));

  function take(pin) {
    if (!first) return setStep({ first: pin });
    return pin === first ? save(pin) : setStep({ problem: say('pin.mismatch') });
  }

  return (
    <>
      {!first && !problem && <Words colour="supporting">{say('pin.chooseLead')}</Words>}
      <Notice tone={problem ? 'error' : 'success'} text={problem ?? (first && say('pin.repeat'))} />
      <PinPad onPin={take} />
      <Button kind="quiet" label={say('pin.adultsOnly')} onPress={() => save(null)} />
    </>
  );
}

/** Without `onClose`, it cannot be dismissed until the parent has chosen. */
export default function PinSetup({ onClose }) {
  return (
    <Sheet title={say('pin.choose')} onClose={onClose}>
      <ChoosePin onChosen={onClose} />
    </Sheet>
  );
}
