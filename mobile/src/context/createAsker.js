import { createContext, useCallback, useContext, useState } from 'react';
import { Platform } from 'react-native';

// iOS will not present one modal while another is still closing, and an answer often opens one.
const CLOSING_TIME = Platform.OS === 'ios' ? 400 : 0;

/** Gives a provider, and a hook whose function shows `Dialog` and resolves to its answer. */
export function createAsker(Dialog) {
  const Ask = createContext(null);

  function Provider({ children }) {
    const [question, setQuestion] = useState(null);
    const ask = useCallback(
      (wording) => new Promise((answer) => setQuestion({ wording, answer })),
      [],
    );

    function close(answer) {
      setQuestion(null);
      setTimeout(question.answer, CLOSING_TIME, answer);
    }

    return (
      <Ask value={ask}>
        {children}
        {question && <Dialog {...question.wording} onAnswer={close} />}
      </Ask>
    );
  }

  return [
    Provider,
    function useAsk() {
      return useContext(Ask);
    },
  ];
}
