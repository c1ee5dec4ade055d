import { expect, test } from 'vitest';
import { buildTextBoxes } from '../../../test/drawLabel';
import { recognizePage } from './recognizePage';

const engine = { recognizeLine: (_, box) => Promise.resolve(box) };

test('spends a small budget on a long table row before shorter prose', async () => {
  const lines = buildTextBoxes(`
    Sodium 9mg                        Best before
    Total Carbohydrates 37 g          Keep frozen`);

  const boxes = await recognizePage(engine, { lines }, 5);

  expect(boxes.map(({ text }) => text)).toEqual(['Sodium 9mg', 'Total Carbohydrates 37 g']);
});

test('spends a small budget on the panel before the table in its footnote', async () => {
  const lines = buildTextBoxes(`
    Total Carbohydrate 37g


                 2,000  2,500
    Total Fat    65g    80g
    Sat Fat      20g    25g`);

  const boxes = await recognizePage(engine, { lines }, 12);

  expect(boxes.map(({ text }) => text)).toContain('Total Carbohydrate 37g');
});
