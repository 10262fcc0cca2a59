import { MAX_SEARCH } from '@hereabouts/domain/schemas/people';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { isLargeText } from '../../styles/largeText';
import { IconButton } from './Button';
import { TextBox } from './TextBox';

const PAUSE_MS = 200;

/** Holds its own text, and calls `onSearch` with it, trimmed, whenever the typing pauses. */
export function SearchBox({ label, placeholder = label, initial = '', onSearch, ...rest }) {
  const [typed, setTyped] = useState(null);
  const text = typed ?? initial;
  const large = isLargeText(useWindowDimensions());
  const search = useEffectEvent(onSearch);

  useEffect(() => {
    if (typed === null) return undefined;
    const timer = setTimeout(() => search(typed.trim()), typed ? PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <TextBox
      label={label}
      placeholder={large ? 'Search' : placeholder}
      onPage
      icon="search"
      value={text}
      onChange={setTyped}
      maxLength={MAX_SEARCH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        text ? (
          <IconButton
            label="Clear search"
            icon="close-circle"
            kind="link"
            onPress={() => setTyped('')}
          />
        ) : null
      }
      {...rest}
    />
  );
}
