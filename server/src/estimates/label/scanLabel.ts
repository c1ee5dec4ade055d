import type { Estimate } from '@weektide/core/api/food';
import { compact, sumBy } from 'es-toolkit';
import type { Image } from 'paddleocr';
import { convertToCrop, mergePasses } from './mergePasses';
import type { OcrEngine } from './ocr/ocrEngine';
import { cropImage, getAspectRatio } from './ocr/rectangle';
import { straightenPage } from './ocr/straightenPage';
import { recognizePage } from './recognizePage';
import { locateTable } from './table/locateTable';
import { parseLabel } from './table/parseLabel';

/** Budgets in units of a line's aspect ratio; see `recognizePage`. */
const FIRST_PASS_BUDGET = 310;
const TOTAL_BUDGET = 450;
/** Labels use condensed type, of which the recognizer drops characters. */
const HORIZONTAL_STRETCH = 1.3;

/** Reads the whole photo and, if that is not enough, a magnified crop of its table, alone and merged. */
export async function scanLabel(engine: OcrEngine, photo: Image): Promise<Estimate | null> {
  const page = await straightenPage(engine, photo);
  const boxes = await recognizePage(engine, page, FIRST_PASS_BUDGET);
  const reading = parseLabel(boxes);
  if (reading && !reading.isFallback) return reading.estimate;

  const table = locateTable(boxes, page.image);
  if (!table) return reading?.estimate ?? null;
  const crop = cropImage(page.image, table);
  const image = crop.resize({
    width: Math.round(crop.width * HORIZONTAL_STRETCH),
    height: crop.height,
  });
  const cropPage = { image, lines: await engine.detectLines(image) };
  const cropBoxes = await recognizePage(
    engine,
    cropPage,
    TOTAL_BUDGET - sumBy(boxes, getAspectRatio),
  );
  const mergedBoxes = mergePasses(
    boxes.map((box) => convertToCrop(box, table, HORIZONTAL_STRETCH)),
    cropBoxes,
  );
  const readings = compact([parseLabel(cropBoxes), parseLabel(mergedBoxes), reading]);
  return (readings.find(({ isFallback }) => !isFallback) ?? readings[0])?.estimate ?? null;
}
