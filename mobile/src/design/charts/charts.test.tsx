import { act, render, screen } from '@testing-library/react-native';
import { formatter } from '@weektide/core/test/reportFixtures';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Chart } from './Chart';
import { buildDateAxis } from './dateAxis';
import { layOutAxisLabels } from './labelLayout';
import { createPlot } from './plotGeometry';

const PLOT = { right: 300, scaleX: (value) => value };

test('a drag shows the nearest reading, and formats no other', () => {
  const axis = { domain: [0, 1], ticks: [] };
  const readings = [
    { x: 0, y: 0, label: jest.fn() },
    { x: 1, y: 1, label: () => 'Last reading' },
  ];
  render(
    <Chart summary="Test" xAxis={axis} yAxis={axis} readings={readings}>
      {() => null}
    </Chart>,
  );

  act(() =>
    fireGestureHandler(getByGestureTestId('chart'), [{ state: State.ACTIVE, x: 200 }, { x: 250 }]),
  );

  expect(screen.getByText('Last reading')).toBeOnTheScreen();
  expect(readings[0].label).not.toHaveBeenCalled();
});

// The margins are 8 points.
test.each([
  [[10, 20], 12, 28],
  [[10, 10], 10, 58],
])('in a plot 116 wide with the domain %j, %i is at %i', (domain, value, expected) => {
  const axis = { domain, ticks: [] };

  expect(createPlot({ width: 116, height: 100 }, axis, axis).scaleX(value)).toBe(expected);
});

test('an emphasized label displaces the one that it overlaps', () => {
  const labels = layOutAxisLabels(PLOT, [
    { value: 50, label: 'Dec' },
    { value: 150, label: 'Jan' },
    { value: 160, label: 'Today', isEmphasized: true },
  ]);

  expect(labels.map(({ text }) => text)).toEqual(['Today', 'Dec']);
});

test.each([
  [0, 'start'],
  [150, 'middle'],
  [300, 'end'],
])('a label at %i is anchored at its %s', (value, textAnchor) => {
  expect(layOutAxisLabels(PLOT, [{ value, label: 'Jan 2027' }])).toMatchObject([{ textAnchor }]);
});

test.each([
  ['2027-01-08', ['Jan 8']],
  ['2027-01-07', ['Jan 7', 'Jan 8']],
  ['2026-10-17', ['Nov', 'Dec', 'Jan', 'Oct']],
  ['2024-06-10', ['Jan 2025', 'Jan 2026', 'Jan 2027', 'Jun 2024']],
])('the date axis from %s to 8 January 2027 has the labels %j', (from, expected) => {
  const { ticks } = buildDateAxis({ from, to: '2027-01-08' }, formatter);

  expect(ticks.map(({ label }) => label)).toEqual(expected);
});
