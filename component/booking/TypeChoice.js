import { blockRoleRefusal } from '@hereabouts/domain/teamBlocks';
import { ScrollView } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { SPACE_TYPE } from '../../constants/booking';
import { useAccount } from '../../hooks/useAccount';
import { ChipGroup } from '../common/Chip';

export function TypeChoice({ value, onChange }) {
  const { gutter } = useUnistyles().theme;
  const locked = blockRoleRefusal(useAccount().user);
  const options = Object.entries(SPACE_TYPE).map(([type, { label }]) => ({
    value: type,
    label,
    ...(type === 'team_block' &&
      locked && { icon: 'lock-closed', 'aria-label': `${label}, locked` }),
  }));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -gutter }}
      contentContainerStyle={{ paddingHorizontal: gutter }}
    >
      <ChipGroup label="Kind of space" options={options} value={value} onChange={onChange} />
    </ScrollView>
  );
}
