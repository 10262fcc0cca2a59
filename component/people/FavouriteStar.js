import { StyleSheet } from 'react-native-unistyles';
import { useAccount } from '../../hooks/useAccount';
import { useFlipFavourite } from '../../hooks/usePeople';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function FavouriteStar({ person }) {
  const flip = useFlipFavourite();
  if (useAccount().user.id === person.id) return null;
  // A list reuses its rows, so a change under way may be someone else's.
  const changing = flip.isPending && flip.variables.id === person.id;
  const starred = changing ? !flip.variables.favourite : person.favourite;
  return (
    <Touchable
      role="checkbox"
      label={`Favourite: ${person.name}`}
      aria-checked={starred}
      onPress={() => changing || flip.mutate(person)}
      style={styles.star}
    >
      <Icon
        name={starred ? 'star' : 'star-outline'}
        size={22}
        color={starred ? 'gold' : 'textMuted'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  star: {
    width: theme.target,
    height: theme.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
