import { dateIn } from '@hereabouts/domain/time';
import { dotted, featureLabel, longDate, spaceTitle, timeSpan } from '@hereabouts/domain/wording';
import { BOOKING_STATE, SPACE_TYPE } from '../../constants/booking';
import { useAccount } from '../../hooks/useAccount';
import { Card } from '../common/Card';
import { Hero } from '../common/Hero';
import { HeroHeading } from '../common/HeroHeading';
import { InfoRow } from '../common/InfoRow';
import { Row } from '../common/Layout';
import { Tag } from '../common/Tag';

/** The space and time of a booking, or of one about to be made, which has no `state` yet. */
export function BookingSummary({ booking }) {
  const { space, site, state } = booking;
  const abroad = site.timezone !== useAccount().organisation.timezone;
  return (
    <>
      <Hero>
        <HeroHeading
          eyebrow={site.name}
          title={spaceTitle(space)}
          caption={dotted(space.floorName, space.zone)}
          icon={SPACE_TYPE[space.type].icon}
        />
        {state && (
          <Row>
            <Tag {...BOOKING_STATE[state]} />
          </Row>
        )}
      </Hero>
      <Card gap={14}>
        <InfoRow
          icon="calendar-outline"
          title={longDate(dateIn(booking.startAt, site.timezone))}
          caption={dotted(timeSpan(booking, site.timezone), abroad && 'local time at the site')}
        />
        {space.features.length > 0 && (
          <InfoRow
            icon="options-outline"
            title="Features"
            caption={dotted(...space.features.map(featureLabel))}
          />
        )}
      </Card>
    </>
  );
}
