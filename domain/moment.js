// Zone rules for five years either side of the package's release. All of them would be a tenth of
// the phone's bundle, so only the server has those: see allZoneYears.js.
// moment-timezone's documentation gives this path for its smaller builds.
export { default } from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';
