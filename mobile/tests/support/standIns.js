// Stand-ins for the parts that exist only on a phone.
import { configure } from '@testing-library/react-native';
import axios from 'axios';
import NodeSocket from 'ws';

global.WebSocket = NodeSocket;
axios.defaults.adapter = 'http';
axios.defaults.proxy = false;
configure({ asyncUtilTimeout: 20_000 });

// Replies from a real server arrive when they will, outside any act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('expo-image', () => ({ Image: 'Image' }));
jest.mock('expo-font', () => ({ useFonts: () => [true] }));

jest.mock('expo-crypto', () => {
  const { hash, randomUUID } = require('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (kind, text) => hash(kind, text),
  };
});

jest.mock('expo-notifications', () => {
  const centre = { status: 'undetermined', answer: 'granted', scheduled: [], onTap: null };
  const permission = () => ({ status: centre.status, granted: centre.status === 'granted' });
  return {
    centre,
    AndroidImportance: {},
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler() {},
    setNotificationChannelAsync: async () => {},
    getPermissionsAsync: async () => permission(),
    requestPermissionsAsync: async () =>
      Object.assign(centre, { status: centre.answer }) && permission(),
    getDevicePushTokenAsync: async () => ({ data: 'native-token' }),
    cancelAllScheduledNotificationsAsync: async () => void (centre.scheduled = []),
    scheduleNotificationAsync: async (request) => centre.scheduled.push(request),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse() {},
    addNotificationResponseReceivedListener(onTap) {
      centre.onTap = onTap;
      return { remove() {} };
    },
  };
});

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: async () => ({ status: 'denied' }),
}));

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
}));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (name) => keychain.get(name) ?? null,
    setItemAsync: async (name, value) => void keychain.set(name, value),
    deleteItemAsync: async (name) => void keychain.delete(name),
  };
});

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  function MapView({ ref, ...map }) {
    useImperativeHandle(ref, () => ({ animateToRegion() {} }));
    return createElement('MapView', map);
  }
  return {
    __esModule: true,
    default: MapView,
    Circle: 'Circle',
    Marker: 'Marker',
    Polygon: 'Polygon',
  };
});
