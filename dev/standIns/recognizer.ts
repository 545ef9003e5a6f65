import { createRecognizer } from '@/services/scan/createRecognizer';
import { readWithTesseract } from './tesseract';

export const recognizer = createRecognizer((imageUri) =>
  readWithTesseract(imageUri, {
    workerPath: '/vendor/tesseract.js/dist/worker.min.js',
    corePath: '/vendor/tesseract.js-core',
    langPath: '/vendor/@tesseract.js-data/spa/4.0.0_best_int',
  }),
);
