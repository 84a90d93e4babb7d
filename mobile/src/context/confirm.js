import { createContext, useCallback, useContext, useState } from 'react';
import ConfirmDialog from '../components/ConfirmDialog';

const Confirm = createContext(null);

export function ConfirmProvider({ children }) {
  const [question, setQuestion] = useState(null);
  const ask = useCallback(
    (wording) => new Promise((answer) => setQuestion({ wording, answer })),
    [],
  );

  function close(agreed) {
    setQuestion(null);
    question.answer(agreed);
  }

  return (
    <Confirm value={ask}>
      {children}
      {question && <ConfirmDialog {...question.wording} onAnswer={close} />}
    </Confirm>
  );
}

/** Gives `confirm({title, consequence, yes, no})`, which resolves to the parent's answer. */
export const useConfirm = () => useContext(Confirm);
