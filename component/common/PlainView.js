// unistyles' Babel plugin wraps every View that a file imports, and tracks its style. One that holds
// no theme value has nothing to track. It takes plain style objects only, never a unistyles one.
export { View as PlainView } from 'react-native';
