import { linkKind, linkTarget } from '@hereabouts/domain/links';
import { LINK_KIND } from '../../constants/workplace';
import { openLink } from '../../utils/openLink';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { InfoRow } from '../common/InfoRow';
import { Shorthand } from '../common/Shorthand';

/** A card that leads out of the app, and shows where to. */
export function LinkCard({ url, title, caption, icon, tone }) {
  const kind = LINK_KIND[linkKind(url) ?? 'web'];
  return (
    <Card onPress={() => openLink(url)}>
      <InfoRow
        icon={icon}
        tone={tone}
        title={title}
        caption={caption || linkTarget(url)}
        trailing={
          <Shorthand spoken={kind.verb}>
            <Icon name={kind.icon} size={18} />
          </Shorthand>
        }
      />
    </Card>
  );
}
