import ConfirmDialog from '../components/ConfirmDialog';
import { createAsker } from './createAsker';

/** `useConfirm` gives `confirm({title, consequence, yes, no})`, which resolves to the answer. */
export const [ConfirmProvider, useConfirm] = createAsker(ConfirmDialog);
