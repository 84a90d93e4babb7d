import { useState } from 'react';
import { useSelector } from 'react-redux';
import Button from '../components/Button';
import ChildSheet from '../components/ChildSheet';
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
  const displayName = useSelector((state) => state.session.family?.displayName);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Page
      title={say('family.title')}
      subtitle={displayName}
      query={query}
      action={{
        icon: 'settings-outline',
        name: say('settings.title'),
        onPress: () => navigation.navigate('Settings'),
      }}
    >
      <GrownUpsOnly>
        <Loaded query={query}>
          {({ children }) => (
            <PageScroll query={query}>
              <Group label={say('family.children')}>
                {children.map((child) => (
                  <ListRow
                    key={child.id}
                    picture={<Tile icon="happy" tone="accent" />}
                    title={child.nickname}
                    lines={[say('child.aged', { band: say(`age.${child.ageBand}`) })]}
                  />
                ))}
                <Button
                  kind="outline"
                  icon="add"
                  label={say('child.add')}
                  onPress={() => setIsAdding(true)}
                />
              </Group>
            </PageScroll>
          )}
        </Loaded>
      </GrownUpsOnly>
      {isAdding && <ChildSheet onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
