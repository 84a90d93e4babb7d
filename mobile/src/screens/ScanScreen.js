import { readIsbn } from '@books/rules/isbn';
import { REFUSALS } from '@books/rules/refusals';
import BookScanner from '../components/BookScanner';
import Button from '../components/Button';
import Page from '../components/Page';
import { PageScroll } from '../components/PageBody';
import { say } from '../i18n';
import { useShelfQuery } from '../store/server';

export default function ScanScreen({ navigation }) {
  // The form needs the shelf, which can load while the camera is still looking.
  useShelfQuery();

  function openForm(barcode) {
    const { isbn, problem } = readIsbn(barcode);
    if (problem) return REFUSALS[problem].sentence;
    navigation.navigate('BookForm', { isbn });
    return null;
  }

  return (
    <Page title={say('scan.title')} subtitle={say('scan.lead')}>
      <PageScroll>
        <BookScanner submitLabel={say('scan.lookUp')} onCode={openForm} />
        <Button
          kind="quiet"
          label={say('scan.noIsbn')}
          onPress={() => navigation.navigate('BookForm')}
        />
      </PageScroll>
    </Page>
  );
}
