import { useState } from 'react';
import { IconButton } from '../../component/common/Button';
import { Deferred } from '../../component/common/Deferred';
import { ListSwitch } from '../../component/common/ListSwitch';
import { Screen } from '../../component/common/Screen';
import { SearchBox } from '../../component/common/SearchBox';
import { ResourceList } from '../../component/workplace/ResourceList';
import { ServiceList } from '../../component/workplace/ServiceList';
import { useAccount } from '../../hooks/useAccount';

const LISTS = [
  { value: 'services', label: 'Services' },
  { value: 'resources', label: 'Resources' },
];

export default function WorkplaceScreen({ navigation }) {
  const [list, setList] = useState('services');
  const [search, setSearch] = useState('');

  function show(next) {
    if (next !== list) setSearch('');
    setList(next);
  }

  return (
    <Screen
      eyebrow={useAccount().organisation.name}
      title="Services"
      actions={
        <IconButton
          label="My requests"
          icon="file-tray-outline"
          onPress={() => navigation.navigate('OwnRequests')}
        />
      }
      controls={
        <>
          <ListSwitch label="Show" options={LISTS} value={list} onChange={show} />
          {list === 'resources' && <SearchBox label="Search resources" onSearch={setSearch} />}
        </>
      }
    >
      <Deferred subject={list}>
        {list === 'services' ? <ServiceList /> : <ResourceList search={search} />}
      </Deferred>
    </Screen>
  );
}
