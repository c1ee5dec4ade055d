import { expect, test } from 'vitest';
import { importFile, importPayloads } from '../../../test/importFiles';

function buildShotTable({ shot = 'Zepbound 5 mg', time = '08:00', site = '', weight = '' }) {
  return `Date,Jab,Time,Site,Recorded Weight (kg)\n2026-03-02,"${shot}","${time}","${site}",${weight}`;
}

test.each([
  ['Zepbound® 7.5 mg', 'tirzepatide', 'zepbound', 'injection', 7.5],
  ['MOUNJARO KwikPen 2,5mg/0,6 ml', 'tirzepatide', 'mounjaro', 'injection', 2.5],
  ['Compounded Semaglutide 5 mg/mL 0.25 mg', 'semaglutide', null, 'injection', 0.25],
  ['Wegovy 1.7 mg', 'semaglutide', 'wegovy', 'injection', 1.7],
  ['Wegovy® Pill 1.5 mg', 'semaglutide', 'wegovy-tablets', 'tablet', 1.5],
  ['Wegovy 25 mg', 'semaglutide', 'wegovy-tablets', 'tablet', 25],
  ['Rybelsus 7 mg', 'semaglutide', 'rybelsus', 'tablet', 7],
  ['Oral semaglutide 14 mg', 'semaglutide', null, 'tablet', 14],
])('reads the medication %s', async (shot, drug, productId, form, doseMg) => {
  expect(await importPayloads(buildShotTable({ shot }))).toMatchObject([
    { drug, productId, form, doseMg },
  ]);
});

test('takes a tablet strength for an injection when the row has a site', async () => {
  const doses = await importPayloads(buildShotTable({ shot: 'Ozempic 1.5 mg', site: 'Left Arm' }));

  expect(doses).toMatchObject([{ productId: 'ozempic', form: 'injection' }]);
});

test.each([
  ['Stomach - Lower Left', 'abdL'],
  ['Stomach – Right Mid', 'abdR'],
  ['Thigh - Right', 'thighR'],
  ['Upper Arm (L)', 'armL'],
  ['Stomach - Lower Mid', null],
  ['Left Buttock', null],
])('reads the site %s as %s', async (site, expected) => {
  expect(await importPayloads(buildShotTable({ site }))).toMatchObject([{ site: expected }]);
});

test('keeps two different shots of one row, each with its own time and site', async () => {
  const text = buildShotTable({
    shot: 'Zepbound 2.5 mg\nZepbound 2.5 mg',
    time: '08:00\n8:30 PM',
    site: 'Left Arm\nRight Arm',
  });

  expect(await importPayloads(text)).toMatchObject([
    { takenAt: '2026-03-02T13:00:00.000Z', site: 'armL' },
    { takenAt: '2026-03-03T01:30:00.000Z', site: 'armR' },
  ]);
});

test('keeps a shot that shares its row with another medicine', async () => {
  const result = await importFile(buildShotTable({ shot: 'Cagrilintide 1 mg\nZepbound 5 mg' }));

  expect(result).toMatchObject({
    records: [{ payload: { productId: 'zepbound' } }],
    skippedRows: [{ reason: "“Cagrilintide 1 mg” isn't a medicine that Weektide tracks." }],
  });
});

test('puts a dose with no time at noon', async () => {
  const doses = await importPayloads(buildShotTable({ time: '' }));

  expect(doses).toMatchObject([{ takenAt: '2026-03-02T17:00:00.000Z' }]);
});

test('keeps a time with a zone abbreviation as written', async () => {
  const doses = await importPayloads(buildShotTable({ time: '9:00 PM EST' }));

  expect(doses).toMatchObject([{ takenAt: '2026-03-03T02:00:00.000Z' }]);
});

test('reads a table whose time is in UTC and whose dose has its own columns', async () => {
  const header = 'Medication,Dosage,Dose Unit,Administration Type,Injection Site,Taken At (UTC)';

  const doses = await importPayloads(
    `${header}\nWegovy,0.5,mg,Injection,LEFT_THIGH,2026-03-03 01:30:00`,
  );

  expect(doses).toMatchObject([
    { doseMg: 0.5, site: 'thighL', date: '2026-03-02', takenAt: '2026-03-03T01:30:00.000Z' },
  ]);
});

test.each([
  [{ shot: 'Retatrutide 2 mg' }, "“Retatrutide 2 mg” isn't a medicine that Weektide tracks."],
  [{ shot: 'Tirzepatide 25 units' }, '“Tirzepatide 25 units” has no dose in mg.'],
  [
    { shot: 'Tirzepatide 30 mg vial 5 mg' },
    '“Tirzepatide 30 mg vial 5 mg” has more than one amount in mg.',
  ],
  [{ shot: 'Tirzepatide 75 mg' }, 'Dose: 75 mg is outside 0.1–50 mg.'],
  [{ time: 'bedtime' }, "“bedtime” isn't a time of day."],
])('skips the dose of %j and keeps the weight beside it', async (cells, reason) => {
  const result = await importFile(buildShotTable({ ...cells, weight: '90' }));

  expect(result).toMatchObject({ records: [{ type: 'weight' }], skippedRows: [{ reason }] });
});

test.each([
  ['Drug,Dose (mg)', 'Zepbound,2.5'],
  ['Dose', 'Zepbound 2.5 mg'],
  ['Shot #,Medication,Dose (mg)', '1,Zepbound,2.5'],
  ['Medication,Dose (mg),Units', 'Zepbound,2.5,25'],
  ['Shot,Medication', 'Zepbound 2.5 mg,'],
  ['Injection', 'Zepbound 2.5 mg'],
  ['Medication,Units', 'Zepbound,2.5 mg'],
  ['Medication,Dose,Unit', 'Zepbound,2.5,mg'],
  ['Medication,Dose (mg),Weight unit', 'Zepbound,2.5,kg'],
])('reads a dose and the weight beside the columns %s', async (header, cells) => {
  const payloads = await importPayloads(`Date,${header},Weight (kg)\n2026-03-02,${cells},90`);

  expect(payloads).toMatchObject([{ productId: 'zepbound', doseMg: 2.5 }, { kg: 90 }]);
});

test.each([
  ['Medication,Dose (mg)', ',5'],
  ['Medication,Dose (mg),Site', ',,Left thigh'],
  ['Dose', '2.5mg'],
  ['Shot #,Medication', '3,'],
  ['Mounjaro dose (mg)', '2.5'],
])('reports a dose with no medicine under %s', async (header, cells) => {
  const result = await importFile(`Date,${header},Weight (kg)\n2026-03-02,${cells},90`);

  expect(result).toMatchObject({
    records: [{ type: 'weight' }],
    skippedRows: [{ reason: expect.stringContaining('Add the name in a “Medication” column.') }],
  });
});

test.each([',25', '25,units'])('takes no mg from the syringe units in %j', async (cells) => {
  const result = await importFile(`Date,Medication,Dose (mg),Units\n2026-03-02,Zepbound,${cells}`);

  expect(result).toMatchObject({
    records: [],
    skippedRows: [{ reason: expect.stringContaining('has no dose in mg') }],
  });
});

test('reads a dose in a food log', async () => {
  const text = 'Date,Food,Calories,Medication\n2026-03-02,Egg,78,Zepbound 5 mg';

  expect(await importPayloads(text)).toMatchObject([{ doseMg: 5 }, { kcal: 78 }]);
});
