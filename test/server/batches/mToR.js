import { runBatch } from '../../support/batch.js';

await runBatch(/^[m-r]/);
