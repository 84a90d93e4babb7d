import BookScanner from '../components/BookScanner';
import Cover from '../components/Cover';
import EmptyState from '../components/EmptyState';
import ListRow from '../components/ListRow';
import Loaded from '../components/Loaded';
import Page from '../components/Page';
import { PageScroll } from '../components/PageBody';
import { announceSuccess } from '../components/Toasts';
import { say } from '../i18n';
import { useLoanQuery, useMoveLoanMutation } from '../store/server';
import { forwardStep, whatHappensNext } from '../utils/loanSteps';

/** Scan in its handover and return modes. The loan's own next step says which. */
export default function LoanScanScreen({ navigation, route }) {
  const { loanId } = route.params;
  const query = useLoanQuery(loanId);
  const [moveLoan] = useMoveLoanMutation();
  const step = query.currentData && forwardStep(query.currentData);
  const showLoan = () => navigation.popTo('LoanDetail', { loanId });

  async function confirm(barcode, typed) {
    const { error } = await moveLoan({ id: loanId, to: step.to, barcode, typed });
    if (error) return error.message;
    announceSuccess(say(`scan.done.${step.to}`));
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
