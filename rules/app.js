/** The iOS bundle id and the Android package name. */
export const APP_ID = 'org.neighbourhoodbooks.app';
