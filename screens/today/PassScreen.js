import { isOnLeave } from '@hereabouts/domain/planRules';
import { PASS_RENEWAL_MS } from '@hereabouts/domain/schemas/entry';
import { useState } from 'react';
import { BookedSpaceCard } from '../../component/booking/BookedSpaceCard';
import { Loaded, Placeholder } from '../../component/common/Placeholder';
import { Screen } from '../../component/common/Screen';
import { ScrollBody } from '../../component/common/ScreenBody';
import { SitePass } from '../../component/entry/SitePass';
import { DayEditor } from '../../component/schedule/DayEditor';
import { useToday } from '../../hooks/useToday';

export default function PassScreen({ navigation }) {
  const query = useToday({ refetchOnMount: 'always', refetchInterval: PASS_RENEWAL_MS });
  const [editing, setEditing] = useState(null);

  const offerFor = (plan) =>
    isOnLeave(plan)
      ? {
          message: 'You have time off today. To come in, cancel it first.',
          action: { label: 'See your time off', onPress: () => navigation.navigate('TimeOff') },
        }
      : {
          message: 'You get a pass on days when you work in the office. Coming in after all?',
          action: {
            label: 'Set today to office',
            kind: 'primary',
            icon: 'business',
            compact: false,
            onPress: () => setEditing(plan),
          },
        };

  return (
    <Screen back title="Entry pass">
      <ScrollBody>
        <Loaded query={query}>
          {({ plan, bookings }) =>
            plan.status === 'office' ? (
              <>
                <SitePass plan={plan} />
                {bookings.map((booking) => (
                  <BookedSpaceCard key={booking.id} booking={booking} />
                ))}
              </>
            ) : (
              <Placeholder icon="id-card-outline" title="No pass for today" {...offerFor(plan)} />
            )
          }
        </Loaded>
      </ScrollBody>
      {editing && (
        <DayEditor
          plan={editing}
          proposal={{ status: 'office' }}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
