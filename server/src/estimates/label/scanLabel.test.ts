import { Image } from 'paddleocr';
import { expect, test } from 'vitest';
import { buildTextBoxes } from '../../../test/drawLabel';
import { LABEL_LAYOUTS } from '../../../test/labelLayouts';
import { scanLabel } from './scanLabel';

const { text, expected } = LABEL_LAYOUTS.us;
/** The table fills the photo, so its crop differs only by the horizontal stretch. */
const PHOTO = new Image(700, 780, 3, new Uint8Array(700 * 780 * 3));

function createEngine(firstPassText, secondPassText) {
  const stretchBox = (box) => ({ ...box, centerX: 1.3 * box.centerX, width: 1.3 * box.width });
  const passes = [buildTextBoxes(firstPassText), buildTextBoxes(secondPassText).map(stretchBox)];
  return {
    detectLines: () => Promise.resolve(passes.shift()),
    recognizeLine: (_, box) => Promise.resolve(box),
  };
}

test('combines two passes that each miss a different line', async () => {
  const engine = createEngine(text.replace('230', ''), text.replace('Protein 3g', ''));

  expect(await scanLabel(engine, PHOTO)).toMatchObject(expected);
});

test('prefers the second pass for a line that both read', async () => {
  const engine = createEngine(text.replace('37g', '87g'), text.replace('Protein 3g', ''));

  expect(await scanLabel(engine, PHOTO)).toMatchObject(expected);
});

test('returns null if both passes miss the same line', async () => {
  const engine = createEngine(text.replace('230', ''), text.replace('230', ''));

  expect(await scanLabel(engine, PHOTO)).toBeNull();
});
