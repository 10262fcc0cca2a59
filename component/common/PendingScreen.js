import { Awaiting } from './Placeholder';
import { Screen } from './Screen';
import { ScrollBody } from './ScreenBody';

/** Stands in for a screen that cannot be drawn until its `query` has data. */
export const PendingScreen = ({ title, query }) => (
  <Screen back title={title}>
    <ScrollBody>
      <Awaiting query={query} />
    </ScrollBody>
  </Screen>
);
