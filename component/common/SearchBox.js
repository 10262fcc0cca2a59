import { MAX_SEARCH } from '@hereabouts/domain/schemas/people';
import { useEffect, useEffectEvent, useState } from 'react';
import { IconButton } from './Button';
import { TextBox } from './TextBox';

const PAUSE_MS = 200;

/** Holds its own text, and calls `onSearch` with it, trimmed, whenever the typing pauses. */
export function SearchBox({ label, placeholder = label, onSearch, ...rest }) {
  const [text, setText] = useState(null);
  const search = useEffectEvent(onSearch);

  useEffect(() => {
    if (text === null) return undefined;
    const timer = setTimeout(() => search(text.trim()), text ? PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <TextBox
      label={label}
      placeholder={placeholder}
      icon="search"
      value={text}
      onChange={setText}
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
            onPress={() => setText('')}
          />
        ) : null
      }
      {...rest}
    />
  );
}
