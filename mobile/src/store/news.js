import { listenForNews } from '../api/news';
import { sendOutbox } from './outbox';
import { loanArrived, server } from './server';

/** A frame only says that something changed. "ready" counts too, since frames may have been missed. */
export const followNews = () => (dispatch) =>
  listenForNews(({ type }) => {
    dispatch(type === 'message' ? server.util.invalidateTags(['loans']) : loanArrived());
    if (type === 'ready') dispatch(sendOutbox());
  });
