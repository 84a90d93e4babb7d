import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { appearance } from './appearance';
import { outbox } from './outbox';
import { parentPin } from './parentPin';
import { keptReplies, server } from './server';
import { session } from './session';

export const createStore = () =>
  configureStore({
    reducer: combineSlices(session, appearance, outbox, parentPin, server),
    middleware: (usual) => usual().concat(server.middleware, keptReplies),
    devTools: __DEV__,
  });
