import '../../styles/theme';
import { UnistylesRuntime } from 'react-native-unistyles';
import './browser.css';
import { rem } from './textSize';

const forBrowser = ([name, style]) => [
  name,
  {
    ...style,
    // Without this, a script that Inter lacks is set in a serif face.
    fontFamily: `${style.fontFamily}, sans-serif`,
    // A phone scales type by itself. A browser does so only for sizes in rems.
    fontSize: rem(style.fontSize),
    lineHeight: rem(style.lineHeight),
    overflowWrap: 'anywhere',
  },
];

for (const name of ['light', 'dark']) {
  UnistylesRuntime.updateTheme(name, (theme) => ({
    ...theme,
    type: Object.fromEntries(Object.entries(theme.type).map(forBrowser)),
  }));
}
