import { useState } from 'react';
import { Placeholder } from '../../component/common/Placeholder';
import { Screen } from '../../component/common/Screen';
import { ListBody } from '../../component/common/ScreenBody';
import { OwnRequestCard } from '../../component/workplace/OwnRequestCard';
import { OwnRequestSheet } from '../../component/workplace/OwnRequestSheet';
import { useOwnRequests } from '../../hooks/useServices';

export default function OwnRequestsScreen({ navigation }) {
  const query = useOwnRequests();
  const [openId, setOpenId] = useState(null);
  const opened = query.data?.items.find(({ id }) => id === openId);

  return (
    <Screen back title="My requests">
      <ListBody
        query={query}
        empty={
          <Placeholder
            icon="file-tray-outline"
            title="No requests yet"
            message="What you ask for shows here, with its answer."
            action={{
              label: 'See services',
              onPress: () => navigation.popTo('Tabs', { screen: 'Services' }),
            }}
          />
        }
        renderItem={(request) => (
          <OwnRequestCard request={request} onPress={() => setOpenId(request.id)} />
        )}
      />
      {opened && <OwnRequestSheet request={opened} onClose={() => setOpenId(null)} />}
    </Screen>
  );
}
