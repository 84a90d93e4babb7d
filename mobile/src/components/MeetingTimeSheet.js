import { useState } from 'react';
import { useSendPreset } from '../hooks/useSendPreset';
import { say } from '../i18n';
import { showDay, showTime, wordsFor } from '../utils/format';
import { meetingDays } from '../utils/meetingTimes';
import Button from './Button';
import { Choice } from './formInputs';
import Notice from './Notice';
import Sheet from './Sheet';

export default function MeetingTimeSheet({ loan, onClose }) {
  const { send, isSending, problem } = useSendPreset(loan);
  const [days] = useState(() => meetingDays(Date.now()));
  const [day, setDay] = useState(0);
  const [clockTime, setClockTime] = useState(null);
  const at = days[day].find((time) => showTime(time) === clockTime);

  return (
    <Sheet title={say('preset.meetAt')} onClose={onClose}>
      <Choice
        inOneRow
        label={say('meeting.day')}
        choices={days.map(([first], value) => ({ value, label: showDay(first) }))}
        value={day}
        onChange={setDay}
      />
      <Choice
        label={say('meeting.time')}
        choices={days[day].map(showTime).map((label) => ({ value: label, label }))}
        value={clockTime}
        onChange={setClockTime}
      />
      <Notice text={problem} />
      <Button
        label={
          at
            ? say('meeting.send', { words: wordsFor({ presetCode: 'meetAt', at }) })
            : say('meeting.chooseTime')
        }
        disabled={!at}
        busy={isSending}
        onPress={async () =>
          (await send('meetAt', { at: new Date(at).toISOString() })) && onClose()
        }
      />
    </Sheet>
  );
}
