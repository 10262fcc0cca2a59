// Writes domain/zoneRules.js. Run it after updating moment-timezone: node dev/packZones.js
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import moment from 'moment-timezone';
import 'moment-timezone/moment-timezone-utils.js';
import { format, resolveConfig } from 'prettier';

const filepath = fileURLToPath(new URL('../domain/zoneRules.js', import.meta.url));

const everything = {
  version: moment.tz.dataVersion,
  zones: moment.tz.names().map((name) => moment.tz.zone(name)),
  links: [],
};
// The schemas take dates from 2000 to 2099, and a zone's date can be a day either side of UTC's.
const { version, zones, links } = moment.tz.filterLinkPack(everything, 1999, 2100);

const source = `// Written by dev/packZones.js from the IANA time zone database in moment-timezone.
export const ZONE_RULES = ${JSON.stringify({ version, zones, links })};`;
await writeFile(filepath, await format(source, { ...(await resolveConfig(filepath)), filepath }));
