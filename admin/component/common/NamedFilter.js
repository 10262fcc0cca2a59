import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Select } from '../../../component/common/Select';

/** Sets a table's filter `name` to the id of one of `rows`. `all` labels the choice of none. */
export function NamedFilter({ table, name, label, all, rows }) {
  const options = [
    { value: undefined, label: all },
    ...rows.map((row) => ({ value: row.id, label: row.name })),
  ];
  return (
    <View style={styles.filter}>
      <Select
        label={label}
        options={options}
        value={table.filters[name]}
        onChange={(id) => table.filter({ [name]: id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ filter: { minWidth: 190, maxWidth: 320 } });
