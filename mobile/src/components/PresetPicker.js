import { useState } from 'react';
import { useConfirm } from '../context/confirm';
import { useGrownUp } from '../context/grownUp';
import { useSendPreset } from '../hooks/useSendPreset';
import { say } from '../i18n';
import { backingOutWording } from '../utils/loanSteps';
import Chips from './Chips';
import MeetingPlaceSheet from './MeetingPlaceSheet';
import MeetingTimeSheet from './MeetingTimeSheet';
import Notice from './Notice';

const SHEETS = { meetAt: MeetingTimeSheet, meetHere: MeetingPlaceSheet };

export default function PresetPicker({ loan }) {
  const isGrownUp = useGrownUp();
  const confirm = useConfirm();
  const { send, isSending, problem } = useSendPreset(loan);
  const [sheet, setSheet] = useState(null);
  const DetailSheet = SHEETS[sheet];

  async function pick(presetCode) {
    if (isSending || !(await isGrownUp())) return;
    if (SHEETS[presetCode]) setSheet(presetCode);
    else if (presetCode !== 'cancel' || (await confirm(backingOutWording('cancel', loan))))
      await send(presetCode);
  }

  return (
    <>
      <Notice text={problem} />
      <Chips
        kind="actions"
        name={say('messages.send')}
        choices={loan.presets.map((value) => ({ value, label: say(`preset.${value}`) }))}
        onChange={pick}
      />
      {DetailSheet && <DetailSheet loan={loan} onClose={() => setSheet(null)} />}
    </>
  );
}
