import { openBrowserAsync } from 'expo-web-browser';
import { serverUrl } from './server';

export const openPortal = (page = '') => openBrowserAsync(`${serverUrl()}/portal${page}`);
