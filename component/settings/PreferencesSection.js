import { featureLabel, hoursSpan } from '@hereabouts/domain/wording';
import { useState } from 'react';
import { useAccount, useSite } from '../../hooks/useAccount';
import { MenuCard, MenuRow } from '../common/MenuCard';
import { TitledSection } from '../common/TitledSection';
import {
  DefaultHoursSheet,
  DeskFeaturesSheet,
  FavouriteSiteSheet,
  NO_FAVOURITE,
} from './PreferenceSheets';

function PreferenceRow({ sheet: Editor, ...row }) {
  const [editing, setEditing] = useState(false);
  return (
    <>
      <MenuRow {...row} onPress={() => setEditing(true)} />
      {editing && <Editor title={row.title} onClose={() => setEditing(false)} />}
    </>
  );
}

export function PreferencesSection() {
  const { defaultSiteId, deskFeatures, defaultStart, defaultEnd } = useAccount().preference;
  const site = useSite(defaultSiteId);
  return (
    <TitledSection title="How you work">
      <MenuCard>
        <PreferenceRow
          icon="business-outline"
          title="Favourite site"
          caption={site?.name ?? NO_FAVOURITE}
          sheet={FavouriteSiteSheet}
        />
        <PreferenceRow
          icon="desktop-outline"
          tone="accent"
          title="Desk features"
          caption={deskFeatures.map(featureLabel).join(', ') || 'Any desk'}
          sheet={DeskFeaturesSheet}
        />
        <PreferenceRow
          icon="time-outline"
          tone="success"
          title="Default hours"
          caption={hoursSpan({ start: defaultStart, end: defaultEnd })}
          sheet={DefaultHoursSheet}
        />
      </MenuCard>
    </TitledSection>
  );
}
