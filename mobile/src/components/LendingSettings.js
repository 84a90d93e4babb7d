import { StyleSheet, Switch, View } from 'react-native';
import { LIMITS } from '@books/rules/limits';
import { say } from '../i18n';
import { useChangeSettingsMutation } from '../store/server';
import { ROW, SPACE, TOUCH } from '../theme';
import { usePalette } from '../theme/usePalette';
import { Choice } from './formInputs';
import Group from './Group';
import { announceProblem } from './Toasts';
import Words from './Words';

const WEEK = 7;
const WHOLE_WEEKS = Array.from(
  { length: LIMITS.loanDays.max / WEEK },
  (_, weeks) => (weeks + 1) * WEEK,
);
const TOGGLES = ['notifyRequests', 'notifyDue'];

export default function LendingSettings({ settings: saved }) {
  const { brand, outline, onAction } = usePalette();
  const [changeSettings, { isLoading, originalArgs }] = useChangeSettingsMutation();
  const settings = { ...saved, ...(isLoading && originalArgs) };
  const lengths = [...new Set([...WHOLE_WEEKS, settings.loanDays])].sort((a, b) => a - b);

  async function change(changes) {
    const { error } = await changeSettings(changes);
    if (error) announceProblem(error.message);
  }

  return (
    <>
      <Group label={say('settings.lending')}>
        <Choice
          label={say('settings.loanDays')}
          choices={lengths.map((days) => ({ value: days, label: say('settings.days', { days }) }))}
          value={settings.loanDays}
          onChange={(loanDays) => change({ loanDays })}
        />
      </Group>
      <Group label={say('settings.reminders')}>
        {TOGGLES.map((name) => (
          <View key={name} style={styles.toggle}>
            <Words kind="strong" style={styles.label}>
              {say(`settings.${name}`)}
            </Words>
            <Switch
              aria-label={say(`settings.${name}`)}
              value={settings[name]}
              trackColor={{ true: brand, false: outline }}
              thumbColor={onAction}
              activeThumbColor={onAction}
              onValueChange={(isOn) => change({ [name]: isOn })}
            />
          </View>
        ))}
        <Words kind="small" colour="supporting">
          {say('settings.remindersText')}
        </Words>
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { ...ROW, gap: SPACE.md, minHeight: TOUCH },
  label: { flex: 1 },
});
