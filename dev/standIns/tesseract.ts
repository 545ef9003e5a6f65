import { createWorker, OEM, PSM, type ImageLike, type WorkerOptions } from 'tesseract.js';
import type { TextLine } from '@arriero/core/scan/layout/page';

/** Real text recognition in place of ML Kit. Like its wrapper, it passes on no confidence. */
export async function readWithTesseract(
  image: ImageLike,
  paths: Partial<WorkerOptions>,
): Promise<TextLine[]> {
  const worker = await createWorker('spa', OEM.LSTM_ONLY, { ...paths, cacheMethod: 'none' });
  try {
    await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT, user_defined_dpi: '200' });
    const { data } = await worker.recognize(image, {}, { text: false, blocks: true });
    const lines = (data.blocks ?? [])
      .flatMap(({ paragraphs }) => paragraphs)
      .flatMap(({ lines }) => lines);
    return lines.map(({ words, baseline }) => ({
      words: words.map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
        text,
        frame: { left: x0, top: y0, width: x1 - x0, height: y1 - y0 },
      })),
      angle: Math.atan2(baseline.y1 - baseline.y0, baseline.x1 - baseline.x0),
    }));
  } finally {
    await worker.terminate();
  }
}
