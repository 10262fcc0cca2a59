import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import moment from '@hereabouts/domain/moment';

const full = createRequire(import.meta.url)('moment-timezone/data/packed/latest.json');
const [FIRST, LAST] = [Date.parse('1999-12-31'), Date.parse('2100-01-02')];

test('the packed zone rules are those of the installed moment-timezone', () => {
  assert.equal(moment.tz.dataVersion, full.version, 'Run: node dev/packZones.js');
});

test('every zone and alias has the right offset around each clock change from 2000 to 2099', () => {
  const zones = new Map(full.zones.map(moment.tz.unpack).map((zone) => [zone.name, zone]));
  for (const [name, alias] of full.links.map((link) => link.split('|'))) {
    zones.set(alias, zones.get(name));
  }
  for (const [name, { untils, offsets }] of zones) {
    const changes = untils.filter((until) => FIRST < until && until < LAST);
    const instants = [FIRST, ...changes.flatMap((change) => [change - 1, change]), LAST];
    assert.deepEqual(
      instants.map((instant) => moment.tz.zone(name).utcOffset(instant)),
      instants.map((instant) => offsets[untils.findIndex((until) => instant < until)]),
      name,
    );
  }
});
