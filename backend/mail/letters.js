export const PLATFORM_NAMES = {
  ios: 'iPhone or iPad',
  android: 'Android device',
  web: 'Web browser',
};

const letter = (subject, ...paragraphs) => ({ subject, text: paragraphs.join('\n\n') });

// Links come from the operator's setting, never from a request's Host header.
const portal = ({ publicUrl }) => `the parent portal${publicUrl ? ` at ${publicUrl}/portal` : ''}`;

export const codeLetter = (code, minutes) =>
  letter(
    'Your Neighbourhood Books code',
    `Your code is ${code}`,
    `Type it into the page where you asked for it. It works for ${minutes} minutes, in that browser only. Nobody else will ever ask you for it.`,
    'If you did not ask for a code, you can ignore this message.',
  );

export const newDeviceLetter = (config, platform) =>
  letter(
    'A new device signed in to Neighbourhood Books',
    `Your family key was just used on a new device: ${PLATFORM_NAMES[platform]}.`,
    `If that was not your family, open ${portal(config)} and replace your key. That signs out every device.`,
  );

export const firstKeyLetter = (config) =>
  letter(
    'Your Neighbourhood Books family key was made',
    'Your family is registered. Its key was shown once, and is never sent by e-mail.',
    `If you lose it, open ${portal(config)} and replace it.`,
  );

export const replacedKeyLetter = (config) =>
  letter(
    'Your Neighbourhood Books family key was replaced',
    'The old key no longer works, and every device has been signed out.',
    `If that was not you, someone can read this mailbox. Change its password, then open ${portal(config)} and replace the key again.`,
  );

export const copiedSignInLetter = (config, platform) =>
  letter(
    'A device was signed out of Neighbourhood Books',
    `The sign-in of one of your devices (${PLATFORM_NAMES[platform]}) was used from two places, so we ended it.`,
    `Enter your family key on that device to carry on. You can check your devices in ${portal(config)}.`,
  );

export const reminderLetter = ({ publicUrl }, { title, body }, loan) =>
  letter(
    title,
    `The book is “${loan.title}”. ${body}`,
    ...(publicUrl ? [`${publicUrl}/app/loans/${loan.id}`] : []),
    'You can switch these reminders off in the app’s Settings.',
  );
