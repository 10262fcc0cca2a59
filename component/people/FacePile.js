import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Face } from '../common/Face';
import { Row } from '../common/Layout';

export function FacePile({ people, most, size }) {
  if (people.length === 0) return null;
  return (
    <Row gap={0}>
      {people.slice(0, most).map((person, index) => (
        <View key={person.id} style={index > 0 && styles.overlapping}>
          <Face person={person} size={size} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ overlapping: { marginLeft: -6 } });
