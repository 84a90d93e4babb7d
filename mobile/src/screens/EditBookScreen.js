import BookForm from '../components/BookForm';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Loaded from '../components/Loaded';
import Page from '../components/Page';
import { announceProblem, announceSuccess } from '../components/Toasts';
import { useConfirm } from '../context/confirm';
import { useGrownUp } from '../context/grownUp';
import { say } from '../i18n';
import { useEditBookMutation, useRemoveBookMutation, useShelfQuery } from '../store/server';

export default function EditBookScreen({ navigation, route }) {
  const id = route.params.bookId;
  const confirm = useConfirm();
  const isGrownUp = useGrownUp();
  const [editBook] = useEditBookMutation();
  const [removeBook] = useRemoveBookMutation();
  const query = useShelfQuery();
  const book = query.data?.books.find((other) => other.id === id);
  const nextStatus = book?.status === 'hidden' ? 'available' : 'hidden';

  const edit = async (changes) => (await isGrownUp()) && editBook({ id, ...changes });

  async function changeStatus() {
    const { data, error } = await edit({ status: nextStatus });
    if (error) announceProblem(error.message);
    if (data) announceSuccess(say(`editBook.now.${data.status}`));
  }

  async function remove() {
    const wording = {
      title: say('editBook.deleteTitle'),
      consequence: say('editBook.deleteText', book),
      yes: say('editBook.deleteYes'),
      no: say('confirm.keep'),
    };
    if (!(await isGrownUp()) || !(await confirm(wording))) return;
    const { error } = await removeBook({ id });
    if (error) announceProblem(error.message);
    else navigation.goBack();
  }

  return (
    <Page title={say('editBook.title')} query={query}>
      <Loaded query={query}>
        {() =>
          book ? (
            <BookForm initial={book} send={edit}>
              <Button
                kind="outline"
                icon={nextStatus === 'hidden' ? 'eye-off-outline' : 'eye-outline'}
                label={say(`editBook.make.${nextStatus}`)}
                onPress={changeStatus}
              />
              <Button
                kind="outline"
                icon="trash-outline"
                label={say('editBook.delete')}
                onPress={remove}
              />
            </BookForm>
          ) : (
            <EmptyState icon="book" title={say('book.gone')} text={say('editBook.goneText')} />
          )
        }
      </Loaded>
    </Page>
  );
}
