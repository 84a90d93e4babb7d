import { useDispatch } from 'react-redux';
import { isRequestedBook } from '@books/rules/loans';
import { REFUSALS } from '@books/rules/refusals';
import BookScanner from '../components/BookScanner';
import Cover from '../components/Cover';
import EmptyState from '../components/EmptyState';
import ListRow from '../components/ListRow';
import Loaded from '../components/Loaded';
import Page from '../components/Page';
import { PageScroll } from '../components/PageBody';
import { announceSuccess } from '../components/Toasts';
import { useGrownUp } from '../context/grownUp';
import { useLoan } from '../hooks/useLoan';
import { say } from '../i18n';
import { moveLoan } from '../store/outbox';
import { forwardStep, whatHappensNext } from '../utils/loanSteps';

/** Scan in its handover and return modes. The loan's own next step says which. */
export default function LoanScanScreen({ navigation, route }) {
  const { loanId } = route.params;
  const dispatch = useDispatch();
  const isGrownUp = useGrownUp();
  const query = useLoan(loanId);
  const step = query.currentData && forwardStep(query.currentData);
  const showLoan = () => navigation.popTo('LoanDetail', { loanId });

  async function confirm(barcode, typed) {
    // Checked here at once, so that a wrong book is caught with no signal. The server checks again.
    if (!isRequestedBook(query.data.isbn, barcode)) return REFUSALS.wrongBook.sentence;
    // A child could copy the number from the screen, so typing it needs a parent.
    if (typed && !(await isGrownUp())) return say('scan.typedNeedsParent');

    const { refusal, queued } = await dispatch(
      moveLoan(query.data, { to: step.to, barcode, typed }),
    );
    if (refusal) return refusal;
    announceSuccess(say(queued ? 'scan.queued' : `scan.done.${step.to}`));
    showLoan();
    return null;
  }

  return (
    <Page title={step?.scans ? step.label : say('loan.title')} query={query}>
      <Loaded query={query}>
        {(loan) =>
          step?.scans ? (
            <PageScroll>
              <ListRow
                picture={<Cover book={loan} />}
                title={loan.title}
                lines={[say('scan.lead')]}
              />
              <BookScanner submitLabel={say('scan.confirm')} onCode={confirm} />
            </PageScroll>
          ) : (
            <EmptyState
              icon="swap-horizontal"
              title={say('scan.nothing')}
              text={whatHappensNext(loan)}
              action={{ label: say('scan.showLoan'), onPress: showLoan }}
            />
          )
        }
      </Loaded>
    </Page>
  );
}
