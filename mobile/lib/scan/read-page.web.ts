import type { Worker } from 'tesseract.js';
import { RequestFailure } from '@/lib/api/request-failure';

/** Tesseract's own defaults point at a CDN. The build copies these files next to the app. */
const OCR_FILES = `${location.origin}/ocr`;

/** Reads a photographed page in the browser. */
export async function readPage(uri: string): Promise<string> {
  const worker = await startWorker().catch(() => {
    throw new RequestFailure('offline');
  });
  try {
    return (await worker.recognize(uri)).data.text;
  } finally {
    await worker.terminate();
  }
}

async function startWorker(): Promise<Worker> {
  const { createWorker, OEM, PSM } = await import('tesseract.js');
  // If its files cannot be fetched, `createWorker` calls the handler and never settles.
  const worker = await new Promise<Worker>((resolve, reject) => {
    createWorker('eng', OEM.LSTM_ONLY, {
      workerPath: `${OCR_FILES}/worker.min.js`,
      workerBlobURL: false,
      corePath: `${OCR_FILES}/tesseract-core-simd-lstm.wasm.js`,
      langPath: OCR_FILES,
      errorHandler: reject,
    }).then(resolve, reject);
  });
  // The default mode reads nothing inside a ruled table.
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_COLUMN, user_defined_dpi: '300' });
  return worker;
}
