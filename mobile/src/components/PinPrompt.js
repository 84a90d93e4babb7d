import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { isCompleteKey, keySymbols } from '@books/rules/key';
import { openPortal } from '../device/portal';
import { say } from '../i18n';
import { confirmFamilyKey, enterPin } from '../store/parentPin';
import Button from './Button';
import KeyField from './KeyField';
import Notice from './Notice';
import PinPad from './PinPad';
import { ChoosePin } from './PinSetup';
import Sheet from './Sheet';
import Words from './Words';

const waitOf = (seconds) => say('pin.wait', { count: Math.ceil(seconds / 60) });

function AskForPin({ onRight, onForgot }) {
  const dispatch = useDispatch();
  const [problem, setProblem] = useState(null);

  async function check(pin) {
    setProblem(null);
    const { isRight, waitSeconds } = await dispatch(enterPin(pin)).catch(() => ({}));
    if (isRight) onRight();
    else setProblem(waitSeconds ? waitOf(waitSeconds) : say('pin.wrong'));
  }

  return (
    <>
      {problem ? (
        <Notice text={problem} />
      ) : (
        <Words colour="supporting">{say('pin.askLead')}</Words>
      )}
      <PinPad onPin={check} />
      <Button kind="quiet" label={say('pin.forgot')} onPress={onForgot} />
    </>
  );
}

function AskForKey({ onRight }) {
  const dispatch = useDispatch();
  const [key, setKey] = useState('');
  const [{ isBusy, problem }, setStatus] = useState({});

  async function submit() {
    if (isBusy) return;
    if (!isCompleteKey(key))
      return setStatus({ problem: say('key.wrongLength', { count: keySymbols(key).length }) });
    setStatus({ isBusy: true });
    await dispatch(confirmFamilyKey(key)).then(onRight, ({ message, retryAfterSeconds }) =>
      setStatus({ problem: retryAfterSeconds ? waitOf(retryAfterSeconds) : message }),
    );
  }

  return (
    <>
      <Words colour="supporting">{say('pin.forgotLead')}</Words>
      <KeyField value={key} problem={problem} onChange={setKey} onSubmitEditing={submit} />
      <Button label={say('key.submit')} busy={isBusy} onPress={submit} />
      <Button
        kind="quiet"
        icon="open-outline"
        label={say('pin.keyLost')}
        onPress={() => openPortal()}
      />
    </>
  );
}

/** The old PIN stands until a new one is chosen, so leaving halfway opens nothing. */
export default function PinPrompt({ onAnswer }) {
  const [step, setStep] = useState('ask');

  return (
    <Sheet title={say(`pin.${step}`)} onClose={() => onAnswer(false)}>
      {step === 'ask' && (
        <AskForPin onRight={() => onAnswer(true)} onForgot={() => setStep('forgot')} />
      )}
      {step === 'forgot' && <AskForKey onRight={() => setStep('choose')} />}
      {step === 'choose' && <ChoosePin onChosen={() => onAnswer(true)} />}
    </Sheet>
  );
}
