import { meetingFor } from '@books/rules/presets';
import Conversation from '../components/Conversation';
import Group from '../components/Group';
import ListRow from '../components/ListRow';
import Loaded from '../components/Loaded';
import LoanCard from '../components/LoanCard';
import LoanHistory from '../components/LoanHistory';
import Page from '../components/Page';
import { PageScroll } from '../components/PageBody';
import PresetPicker from '../components/PresetPicker';
import SpotMap from '../components/SpotMap';
import Tile from '../components/Tile';
import Words from '../components/Words';
import { useFresh } from '../hooks/useFresh';
import { useLoan } from '../hooks/useLoan';
import { say } from '../i18n';
import { showMoment } from '../utils/format';

function Meeting({ state, plan: { at, point } }) {
  if (!at && !point) return null;
  return (
    <Group label={say(`meeting.${meetingFor(state)}`)}>
      <ListRow
        picture={<Tile icon="calendar" tone="accent" />}
        title={at ? showMoment(at) : say('meeting.noTime')}
        lines={[!point && say('meeting.noPlace')]}
      />
      {point && <SpotMap point={point} />}
    </Group>
  );
}

const isLostOnLender = ({ role, state, isbn, messages }) =>
  role === 'lender' &&
  state === 'handedOver' &&
  isbn &&
  messages.some(({ presetCode }) => presetCode === 'bookLost');

export default function LoanDetailScreen({ route }) {
  const query = useFresh(useLoan(route.params.loanId));

  return (
    <Page title={say('loan.title')} query={query}>
      <Loaded query={query}>
        {(loan) => (
          <PageScroll query={query}>
            <Meeting {...loan} />
            <LoanCard loan={loan} />
            {isLostOnLender(loan) && (
              <Words selectable colour="supporting">
                {say('loan.lost', loan)}
              </Words>
            )}
            {loan.presets.length + loan.messages.length > 0 && (
              <Group label={say('messages.title')}>
                <Conversation loan={loan} />
                {loan.presets.length > 0 && <PresetPicker loan={loan} />}
              </Group>
            )}
            {loan.events.length > 0 && (
              <Group label={say('history.title')}>
                <LoanHistory loan={loan} />
              </Group>
            )}
          </PageScroll>
        )}
      </Loaded>
    </Page>
  );
}
