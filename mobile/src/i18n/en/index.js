import account from './account';
import books from './books';
import loans from './loans';

export default { ...account, ...books, ...loans };
