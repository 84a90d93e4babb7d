import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { formatKey, isCompleteKey, KEY_LENGTH, keySymbols } from '@books/rules/key';
import Button from '../components/Button';
import Card from '../components/Card';
import EntryPage from '../components/EntryPage';
import KeyField from '../components/KeyField';
import Notice from '../components/Notice';
import Sheet from '../components/Sheet';
import Viewfinder from '../components/Viewfinder';
import Words from '../components/Words';
import { openPortal } from '../device/portal';
import { useKeyLock } from '../hooks/useKeyLock';
import { say } from '../i18n';
import { enterKey } from '../store/session';
import { showCountdown } from '../utils/format';

const LOCKING_CODES = ['keyNotRecognised', 'keyEntryLocked'];

function LockNotice({ secondsLeft }) {
  // The timer stands outside the alert, or a screen reader would speak every second.
  return (
    <Notice icon="lock-closed" text={say('key.locked')}>
      <Words role="timer" kind="strong" tone="error">
        {say('key.countdown', { time: showCountdown(secondsLeft) })}
      </Words>
    </Notice>
  );
}

function QrSheet({ onKey, onClose }) {
  const [sawOtherCode, setSawOtherCode] = useState(false);
  // Only the portal's exact form is sent, so that a stray QR code never costs a try.
  const read = (text) =>
    isCompleteKey(text) && formatKey(text) === text ? onKey(text) : setSawOtherCode(true);

  return (
    <Sheet title={say('key.scan')} onClose={onClose}>
      <Words colour="supporting">{say('key.scanLead')}</Words>
      <Viewfinder kind="qr" onRead={read} />
      <Notice tone="warning" text={sawOtherCode && say('key.otherQr')} />
    </Sheet>
  );
}

export default function KeyEntryScreen() {
  const dispatch = useDispatch();
  const reason = useSelector((state) => state.session.reason);
  const { isLocked, secondsLeft, lockFor } = useKeyLock();
  const [key, setKey] = useState('');
  const [problem, setProblem] = useState(null);
  const [isScanning, setIsScanning] = useState(false);
  const [isChecking, setIsChecking] = useState(false);
  // State changes too late to stop a double tap or a second camera frame from costing two tries.
  const inFlight = useRef(false);
  const count = keySymbols(key).length;

  function edit(text) {
    setKey(text);
    setProblem(null);
  }

  async function submit(text) {
    if (inFlight.current || isLocked) return;
    if (!isCompleteKey(text)) return setProblem({ message: say('key.wrongLength', { count }) });

    inFlight.current = true;
    edit(text);
    setIsScanning(false);
    setIsChecking(true);
    try {
      await dispatch(enterKey(text));
    } catch (failure) {
      if (LOCKING_CODES.includes(failure.code) && failure.retryAfterSeconds)
        lockFor(failure.retryAfterSeconds);
      else setProblem(failure);
    } finally {
      inFlight.current = false;
      setIsChecking(false);
    }
  }

  return (
    <EntryPage icon="key" title={say('key.title')} lead={say('key.lead')}>
      <Card>
        {isLocked && <LockNotice secondsLeft={secondsLeft} />}
        {!isLocked && <Notice text={problem?.message} />}
        {!isLocked && !key && reason && <Notice tone="warning" text={say(`signedOut.${reason}`)} />}
        <KeyField
          value={key}
          hint={count ? say('key.progress', { count, length: KEY_LENGTH }) : say('key.hint')}
          readOnly={isLocked || isChecking}
          onChange={edit}
          onSubmitEditing={() => submit(key)}
        />
        <Button
          label={say(problem?.code === 'unreachable' ? 'common.retry' : 'key.submit')}
          busy={isChecking}
          disabled={isLocked}
          onPress={() => submit(key)}
        />
        <Button
          kind="outline"
          icon="qr-code-outline"
          label={say('key.scan')}
          disabled={isLocked || isChecking}
          onPress={() => setIsScanning(true)}
        />
      </Card>
      <Words colour="supporting" centred>
        {say('key.none')}
      </Words>
      <Button
        kind="quiet"
        icon="open-outline"
        label={say('key.portal')}
        style={{ marginTop: -12 }}
        onPress={() => openPortal()}
      />
      {isScanning && <QrSheet onKey={submit} onClose={() => setIsScanning(false)} />}
    </EntryPage>
  );
}
