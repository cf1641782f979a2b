import { readFile } from 'node:fs/promises';
import * as ort from 'onnxruntime-node';
import { DEFAULT_RECOGNITION_OPTIONS, DetectionService } from 'paddleocr';
import { decodeLine } from './decodeLine.js';

const LINE_HEIGHT = 48;
const MAX_LINE_WIDTH = 1600;

/** The two PP-OCR networks: one finds lines of text in a picture, the other reads one line. */
export async function loadModels({ detectionPath, recognitionPath, dictionaryPath }, threads) {
  const options = {
    intraOpNumThreads: threads,
    // Every picture has another shape, so a cached memory plan only grows.
    enableMemPattern: false,
    // Waiting threads would otherwise spin on the cores that answer other requests.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
    logSeverityLevel: 3,
  };
  const [detection, recognition, characters] = await Promise.all([
    ort.InferenceSession.create(detectionPath, options),
    ort.InferenceSession.create(recognitionPath, options),
    readFile(dictionaryPath, 'utf8'),
  ]);
  const dictionary = characters.split(/\r?\n/);
  const detector = new DetectionService(ort, detection, {
    channelOrder: 'bgr',
    limitType: 'resize_long',
    boxScoreThreshold: 0.5,
    unclipRatio: 1.6,
  });

  return {
    /** The corners of each line, clockwise from the top left, with the picture scaled to `side`. */
    async findLines(image, side) {
      const boxes = await detector.run(image, { maxSideLength: side });
      return boxes.map((box) => box.points);
    },

    /** Reads from the first corner towards the second. */
    async readLine(image, corners) {
      const crop = image.cropRotated(corners);
      const natural = Math.round((LINE_HEIGHT * crop.width) / crop.height);
      const width = Math.min(MAX_LINE_WIDTH, Math.max(LINE_HEIGHT, natural));
      const pixels = crop.resize({ width, height: LINE_HEIGHT }).tensor({
        mean_values: DEFAULT_RECOGNITION_OPTIONS.mean,
        norm_values: DEFAULT_RECOGNITION_OPTIONS.stdDeviation,
        channel_order: 'bgr',
      });
      const outputs = await recognition.run({
        [recognition.inputNames[0]]: new ort.Tensor('float32', pixels, [1, 3, LINE_HEIGHT, width]),
      });
      return decodeLine(outputs[recognition.outputNames[0]], dictionary);
    },
  };
}
