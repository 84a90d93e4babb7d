import { useEffect } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { PIN_OPEN_FOR } from '@books/rules/pin';
import PinPrompt from '../components/PinPrompt';
import { closePin, isGrownUpPresent } from '../store/parentPin';
import { createAsker } from './createAsker';

const [PromptProvider, usePrompt] = createAsker(PinPrompt);

export function GrownUpProvider({ children }) {
  const dispatch = useDispatch();
  const isOpen = useSelector((state) => state.parentPin.isOpen);

  useEffect(() => {
    if (!isOpen) return undefined;
    const timer = setTimeout(() => dispatch(closePin()), PIN_OPEN_FOR);
    return () => clearTimeout(timer);
  }, [dispatch, isOpen]);

  return <PromptProvider>{children}</PromptProvider>;
}

/** Gives a function that resolves to whether a parent is here, asking for the PIN if need be. */
export function useGrownUp() {
  const store = useStore();
  const prompt = usePrompt();
  return async () => isGrownUpPresent(store.getState()) || prompt();
}
