import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { readIsbn } from '@books/rules/isbn';
import { useOncePerSighting } from '../hooks/useOncePerSighting';
import { say } from '../i18n';
import Button from './Button';
import Field from './Field';
import Notice from './Notice';
import Viewfinder from './Viewfinder';

/**
 * The camera and the typed ISBN, for adding, handover and return alike. `onCode(barcode, typed)`
 * gives a sentence if it refuses the code, and the camera then keeps looking.
 */
export default function BookScanner({ submitLabel, onCode }) {
  const isFocused = useIsFocused();
  const [text, setText] = useState('');
  const [problems, setProblems] = useState({});
  const [isBusy, setIsBusy] = useState(false);

  async function offer(barcode, typed) {
    if (isBusy) return;
    setIsBusy(true);
    setProblems({});
    const problem = await onCode(barcode, typed);
    setProblems({ [typed ? 'typed' : 'scanned']: problem });
    setIsBusy(false);
    if (!problem) setText('');
  }

  const onSighting = useOncePerSighting((barcode) => offer(barcode, false));
  // A Japanese book prints its price in a second barcode, right below the ISBN.
  const onRead = (barcode) =>
    !isBusy && readIsbn(barcode).problem !== 'priceCode' && onSighting(barcode);
  const submitText = () =>
    text.trim() ? offer(text, true) : setProblems({ typed: say('scan.empty') });

  return (
    <>
      {isFocused && <Viewfinder kind="book" onRead={onRead} />}
      <Notice text={problems.scanned} />
      <Field
        label={say('scan.type')}
        hint={say('scan.typeHint')}
        problem={problems.typed}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        // An older ISBN can end in X, which a number pad lacks.
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <Button kind="outline" label={submitLabel} busy={isBusy} onPress={submitText} />
    </>
  );
}
