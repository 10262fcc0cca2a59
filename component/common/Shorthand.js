import { View } from 'react-native';

/** Draws its children, such as initials or "Tue 12", and gives a screen reader `spoken` instead. */
export const Shorthand = ({ spoken, ...rest }) => <View role="img" aria-label={spoken} {...rest} />;
