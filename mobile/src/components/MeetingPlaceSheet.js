import { useState } from 'react';
import { locateMe } from '../device/location';
import { useSendPreset } from '../hooks/useSendPreset';
import { say } from '../i18n';
import { useFamilyQuery } from '../store/server';
import Button from './Button';
import Notice from './Notice';
import Sheet from './Sheet';
import SpotMap from './SpotMap';
import Words from './Words';

export default function MeetingPlaceSheet({ loan, onClose }) {
  const { send, isSending, problem } = useSendPreset(loan);
  const family = useFamilyQuery().data;
  const [point, setPoint] = useState(null);
  const [located, setLocated] = useState({});
  const around =
    located.point ??
    loan.plan.point ??
    (family && { lat: family.publicLat, lng: family.publicLng });

  async function locate() {
    setLocated({ isBusy: true });
    const result = await locateMe();
    setLocated(result);
    if (result.point) setPoint(result.point);
  }

  return (
    <Sheet title={say('preset.meetHere')} onClose={onClose}>
      <Words colour="supporting">{say('meeting.placeLead')}</Words>
      {around && <SpotMap point={point} around={around} onPick={setPoint} />}
      <Notice text={problem ?? (!point && located.problem && say('meeting.noLocation'))} />
      <Button
        kind="outline"
        icon="locate"
        label={say('home.locate')}
        busy={located.isBusy}
        onPress={locate}
      />
      <Button
        label={say('meeting.sendPlace')}
        disabled={!point}
        busy={isSending}
        onPress={async () => (await send('meetHere', { point })) && onClose()}
      />
    </Sheet>
  );
}
