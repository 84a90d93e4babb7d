import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useConfirm } from '../context/confirm';
import { say } from '../i18n';
import { deleteFamily, signOut } from '../store/session';
import Button from './Button';
import Notice from './Notice';

/** Signing out and deleting the family. Each asks first. */
export default function LeavingButtons() {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const count = useSelector((state) => state.outbox.waiting.length);
  const [{ busyWith, problem }, setStatus] = useState({});

  function buttonFor(name, action, consequence) {
    async function onPress() {
      const wording = {
        title: say(`${name}.title`),
        consequence,
        yes: say(`${name}.yes`),
        no: say(`${name}.no`),
      };
      if (!(await confirm(wording))) return;
      setStatus({ busyWith: name });
      await dispatch(action()).catch((error) => setStatus({ problem: error.message }));
    }
    return { label: say(`settings.${name}`), busy: busyWith === name, onPress };
  }

  return (
    <>
      <Notice text={problem} />
      <Button
        kind="outline"
        icon="log-out-outline"
        {...buttonFor(
          'signOut',
          signOut,
          say(count ? 'signOut.unsent' : 'signOut.text', { count }),
        )}
      />
      <Button
        kind="danger"
        icon="trash-outline"
        {...buttonFor('deleteAll', deleteFamily, say('deleteAll.text'))}
      />
    </>
  );
}
