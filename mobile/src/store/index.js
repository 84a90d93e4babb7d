import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { appearance } from './appearance';
import { server } from './server';
import { session } from './session';

export const createStore = () =>
  configureStore({
    reducer: combineSlices(session, appearance, server),
    middleware: (usual) => usual().concat(server.middleware),
    devTools: __DEV__,
  });
