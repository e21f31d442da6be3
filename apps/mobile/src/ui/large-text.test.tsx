import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { ListRow } from './rows.tsx';
import { SegmentedControl } from './segmented-control.tsx';
import { Tag } from './tag.tsx';
import { Text } from './text.tsx';

beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } }));

test.each([
  ['tag', <Tag key="tag" label="Certified" tone="brand" />],
  [
    'segment',
    <SegmentedControl key="segment" choices={[{ value: 1, label: 'Certified' }]} value={1} onChange={jest.fn()} />,
  ],
])("a %s's label scales to twice its size", async (_name, element) => {
  await render(element);

  expect(screen.getByText('Certified')).toHaveProp('maxFontSizeMultiplier', 2);
});

test('a row with a trailing element keeps its icon, like the rows beside it', async () => {
  await render(<ListRow title="App lock" icon={() => <Text>Icon</Text>} trailing={<Text>On</Text>} />);

  expect(screen.getByText('Icon', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a row with a trailing element drops its thumbnail', async () => {
  await render(<ListRow title="Olive Grill" leading={<Text>Thumbnail</Text>} trailing={<Text>£12.40</Text>} />);

  expect(screen.queryByText('Thumbnail')).toBeNull();
});
