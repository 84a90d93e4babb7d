import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { send } from './http';
import { replaceSignIn } from './savedSignIn';

const DEVICE_ID = 'deviceId';

// Held in memory until the server has answered, so that an unreachable one leaves nothing stored.
let unsavedDeviceId;

export async function exchangeKey(key) {
  const deviceId = (await AsyncStorage.getItem(DEVICE_ID)) ?? (unsavedDeviceId ??= randomUUID());
  const keepDeviceId = () => AsyncStorage.setItem(DEVICE_ID, deviceId);

  const data = { key, deviceId, platform: Platform.OS };
  const signIn = await send({
    method: 'POST',
    url: '/auth/key',
    expects: 'refreshToken',
    data,
  }).catch(async (problem) => {
    if (problem.code !== 'unreachable') await keepDeviceId();
    throw problem;
  });
  await keepDeviceId();
  await replaceSignIn(signIn);
}

export async function askLockSeconds() {
  const deviceId = await AsyncStorage.getItem(DEVICE_ID);
  if (!deviceId) return 0;
  return (await send({ method: 'POST', url: '/auth/lock', data: { deviceId } })).retryAfterSeconds;
}
