import { IconButton } from '../common/Button';

export function WeekPager({ week }) {
  return (
    <>
      <IconButton label="Previous week" icon="chevron-back" onPress={() => week.move(-1)} />
      <IconButton label="Next week" icon="chevron-forward" onPress={() => week.move(1)} />
    </>
  );
}
