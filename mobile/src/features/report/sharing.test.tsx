import { screen } from '@testing-library/react-native';
import { buildMeal } from '@weektide/core/test/builders';
import { buildSideEffectRecord } from '@weektide/core/test/reportFixtures';
import { doubleTapButton, pressButton, runAndSettle } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { openReport } from '../../../test/reportFlow';

async function openReportToShare(options) {
  const phone = await renderApp({ records: [buildSideEffectRecord()], ...options });
  await openReport();
  return { phone, sharedFiles: phone.services.fileExchange.sharedFiles };
}

test.each([
  ['US', { widthPt: 612, heightPt: 792 }],
  ['GB', { widthPt: 595, heightPt: 842 }],
])('in the region %s, the PDF has the page %j', async (regionCode, page) => {
  const { sharedFiles } = await openReportToShare({ locale: { regionCode } });

  await pressButton('Share PDF');

  expect(sharedFiles).toMatchObject([{ fileName: 'weektide-report-2027-01-08.pdf', page }]);
});

test('both formats are shared offline with an expired entitlement', async () => {
  const { phone, sharedFiles } = await openReportToShare({ account: { entitlement: 'expired' } });
  await runAndSettle(() => phone.setOnline(false));

  await pressButton('Share PDF');
  await pressButton('Share text');

  expect(sharedFiles).toMatchObject([
    { html: expect.stringMatching(/Nausea.*<svg/s) },
    { mimeType: 'text/plain', content: expect.stringContaining('Nausea\n- Day 7+: mild, 1 time') },
  ]);
});

test('a day with only water does not lower the average calories', async () => {
  const records = [
    { type: 'meal', payload: buildMeal({ date: '2027-01-05', kcal: 700 }) },
    { type: 'meal', payload: buildMeal({ date: '2027-01-05', kcal: 500 }) },
    { type: 'meal', payload: buildMeal({ date: '2027-01-06', kcal: 1400 }) },
    { type: 'water', payload: { date: '2027-01-07', ml: 500 } },
  ];
  const { sharedFiles } = await openReportToShare({ records });

  await pressButton('Share text');

  expect(sharedFiles[0].content).toContain('Calories · Per day: 1,300 kcal · Days logged: 2');
});

test('a double tap shares once', async () => {
  const { sharedFiles } = await openReportToShare();

  await doubleTapButton('Share PDF');

  expect(sharedFiles).toHaveLength(1);
});

test('a failure is shown, and sharing works again after it', async () => {
  const { phone, sharedFiles } = await openReportToShare();
  phone.services.fileExchange.sharePdf = () => Promise.reject(new Error('No space left on device'));

  await pressButton('Share PDF');
  await pressButton('Share text');

  expect(screen.getByText(/^Couldn't share the report/)).toBeOnTheScreen();
  expect(sharedFiles).toHaveLength(1);
});
