import { render, screen } from '@testing-library/react-native';
import { Dimensions, Text } from 'react-native';
import { ListRow } from './ListRow';

function renderRow(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(<ListRow title="Lentil soup" leading={<Text>Photo</Text>} onPress={() => {}} />);
}

test.each([
  [1.35, 1],
  [2, 0],
])('at a font scale of %d, a row has %d leading elements', (fontScale, expectedCount) => {
  renderRow(fontScale);

  expect(screen.queryAllByText('Photo')).toHaveLength(expectedCount);
});

test('with 200% text, a row wraps', () => {
  renderRow(2);

  expect(screen.getByRole('button')).toHaveStyle({ flexWrap: 'wrap' });
});
