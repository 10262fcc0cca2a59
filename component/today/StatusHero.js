import { hoursSpan } from '@hereabouts/domain/wording';
import { lookOfPlan } from '../../constants/planStatus';
import { useSite } from '../../hooks/useAccount';
import { Button } from '../common/Button';
import { Hero } from '../common/Hero';
import { HeroHeading } from '../common/HeroHeading';

function wordsFor(plan, site) {
  const caption = hoursSpan(plan);
  if (!plan.confirmed) return { eyebrow: 'No plan yet', title: 'Remote, unconfirmed', caption };
  return {
    office: { eyebrow: 'In the office', title: site?.name, caption },
    remote: { eyebrow: 'Today', title: 'Working remotely', caption },
    off: { eyebrow: 'Today', title: 'Day off', caption: 'Enjoy the break' },
  }[plan.status];
}

export function StatusHero({ plan, onEdit }) {
  const site = useSite(plan.siteId);
  return (
    <Hero>
      <HeroHeading {...wordsFor(plan, site)} icon={lookOfPlan(plan).icon} />
      <Button
        label={plan.confirmed ? 'Change today' : 'Plan today'}
        kind={plan.confirmed ? 'glass' : 'onHero'}
        icon="create-outline"
        onPress={onEdit}
      />
    </Hero>
  );
}
