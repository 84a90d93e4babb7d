// Navigation uses no gestures in a browser, and the library would be a tenth of the download.
export { Fragment as default } from 'react';
