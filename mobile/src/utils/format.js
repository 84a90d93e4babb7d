import { say } from '../i18n';

const DAY_PARTS = { weekday: 'short', day: 'numeric', month: 'short' };
const dayFormat = new Intl.DateTimeFormat(undefined, DAY_PARTS);
const momentFormat = new Intl.DateTimeFormat(undefined, {
  ...DAY_PARTS,
  hour: 'numeric',
  minute: '2-digit',
});

const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const longDayFormat = new Intl.DateTimeFormat(undefined, { ...DAY_PARTS, weekday: 'long' });

export const showTime = (time) => timeFormat.format(new Date(time));
export const showDay = (time) => dayFormat.format(new Date(time));
export const showMoment = (time) => momentFormat.format(new Date(time));

export const showCountdown = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export function showDistance(metres) {
  if (metres === 0) return say('distance.close');
  return metres < 1000
    ? say('distance.metres', { metres })
    : say('distance.km', { km: metres / 1000 });
}

export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');

export const showSeries = ({ series, volume }) =>
  joinFacts(series, volume !== null && say('book.volumeNumber', { volume }));

export const wordsFor = ({ presetCode, at }) =>
  at
    ? say('messages.timeWorks', { day: longDayFormat.format(new Date(at)), time: showTime(at) })
    : say(`preset.${presetCode}`);

export const choicesOf = (group, values) =>
  values.map((value) => ({ value, label: say(`${group}.${value}`) }));
