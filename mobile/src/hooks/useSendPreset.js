import { useSendPresetMutation } from '../store/server';

/** Messages are never queued: "On my way" an hour late would mislead. */
export function useSendPreset(loan) {
  const [sendPreset, { isLoading, error }] = useSendPresetMutation();
  const send = async (presetCode, carried) =>
    !(await sendPreset({ id: loan.id, presetCode, ...carried })).error;
  return { send, isSending: isLoading, problem: error?.message };
}
