import { availableParallelism, constants, setPriority } from 'node:os';
import workerpool from 'workerpool';
import { readLabel } from '@coffee-guide/domain/label/readLabel';
import { loadModels } from './ocr/models.js';
import { readPhoto } from './ocr/readPhoto.js';

const THREADS = Math.min(2, availableParallelism());
const SECOND_LOOKS_UNTIL_MS = 4500;

// Short requests get the processor first.
setPriority(constants.priority.PRIORITY_BELOW_NORMAL);

let models;

workerpool.worker({
  async scan(modelFiles, pixels, context) {
    models ??= await loadModels(modelFiles, THREADS);
    return readLabel(await readPhoto(models, pixels, SECOND_LOOKS_UNTIL_MS), context);
  },
});
