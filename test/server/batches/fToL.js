import { runBatch } from '../../support/batch.js';

await runBatch(/^[f-l]/);
