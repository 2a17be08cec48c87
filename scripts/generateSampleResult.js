// Rewrite the result of the bundled sample menu. Needs `npm run dev:server`.
const { SCAN_FIXTURES } = require('../dev/fixtures');
const { writeScanResult } = require('./writeScanResult');

writeScanResult(SCAN_FIXTURES.menu);
