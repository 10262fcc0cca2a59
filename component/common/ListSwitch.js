import { ChipGroup } from './OptionChip';
import { SideScroll } from './SideScroll';

/** Chooses what the list below it shows. It keeps to one line, to leave the list its room. */
export const ListSwitch = (group) => (
  <SideScroll>
    <ChipGroup {...group} />
  </SideScroll>
);
