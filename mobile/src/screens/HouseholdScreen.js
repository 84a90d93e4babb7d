import { useState } from 'react';
import Button from '../components/Button';
import ChildSheet from '../components/ChildSheet';
import FamilyNameSheet from '../components/FamilyNameSheet';
import Group from '../components/Group';
import GrownUpsOnly from '../components/GrownUpsOnly';
import ListRow from '../components/ListRow';
import Loaded from '../components/Loaded';
import Page from '../components/Page';
import { PageScroll } from '../components/PageBody';
import Tile from '../components/Tile';
import { useFresh } from '../hooks/useFresh';
import { say } from '../i18n';
import { useFamilyQuery } from '../store/server';

/** The Family tab. */
export default function HouseholdScreen({ navigation }) {
  const query = useFresh(useFamilyQuery());
  const [{ Editor, ...edited }, setEditing] = useState({});
  const edit = (sheet, subject) => () => setEditing({ Editor: sheet, ...subject });

  return (
    <Page
      title={say('family.title')}
      query={query}
      action={{
        icon: 'settings-outline',
        name: say('settings.title'),
        onPress: () => navigation.navigate('Settings'),
      }}
    >
      <GrownUpsOnly>
        <Loaded query={query}>
          {({ displayName, children }) => (
            <PageScroll query={query}>
              <Group label={say('family.name')}>
                <ListRow
                  picture={<Tile icon="home" tone="accent" />}
                  title={displayName}
                  lines={[say('family.nameSeen')]}
                  onPress={edit(FamilyNameSheet, { displayName })}
                />
              </Group>
              <Group label={say('family.children')}>
                {children.map((child) => (
                  <ListRow
                    key={child.id}
                    picture={<Tile icon="happy" tone="accent" />}
                    title={child.nickname}
                    lines={[say('child.aged', { band: say(`age.${child.ageBand}`) })]}
                    onPress={edit(ChildSheet, { child })}
                  />
                ))}
                <Button
                  kind="outline"
                  icon="add"
                  label={say('child.add')}
                  onPress={edit(ChildSheet)}
                />
              </Group>
            </PageScroll>
          )}
        </Loaded>
      </GrownUpsOnly>
      {Editor && <Editor {...edited} onClose={edit()} />}
    </Page>
  );
}
