// Both extend the same moment, and the later one's zone rules win.
import './moment.js';
import 'moment-timezone';
