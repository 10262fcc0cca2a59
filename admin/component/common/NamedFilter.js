import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { rem } from '../../styles/textSize';
import { OneOf } from './OneOf';

/** Chooses the id of one of `rows`. `all` labels the choice of none. */
export function NamedFilter({ all, rows, ...input }) {
  const options = [
    { value: undefined, label: all },
    ...rows.map((row) => ({ value: row.id, label: row.name })),
  ];
  return (
    <View style={styles.filter}>
      <OneOf options={options} {...input} />
    </View>
  );
}

const styles = StyleSheet.create({ filter: { minWidth: rem(190), maxWidth: rem(320) } });
