import { listenForNews } from '../api/news';
import { sendOutbox } from './outbox';
import { loanArrived } from './server';

/** A frame only says that something changed. "ready" counts too, since frames may have been missed. */
export const followNews = () => (dispatch) =>
  listenForNews(({ type }) => {
    dispatch(loanArrived());
    if (type === 'ready') dispatch(sendOutbox());
  });
