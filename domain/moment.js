import moment from 'moment-timezone/moment-timezone.js';
import { ZONE_RULES } from './zoneRules.js';

// The package's own data runs from the 1800s to 2499, and would be a tenth of the phone's bundle.
moment.tz.load(ZONE_RULES);

export default moment;
