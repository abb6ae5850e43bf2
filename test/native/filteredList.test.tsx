import { expect, it, jest } from '@jest/globals';
import { renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { FilteredList } from '../../src/components/FilteredList';

// FlashList sets state from a timer after its first render.
jest.useFakeTimers();

it.each([
  { isVisible: true, expectedHeight: 336 },
  { isVisible: false, expectedHeight: 0 },
])(
  'ends with a spacer of $expectedHeight dp when the keyboard has isVisible $isVisible',
  async ({ isVisible, expectedHeight }) => {
    useKeyboardState.mockImplementation(selector => selector({ isVisible, height: 336 }));
    await renderAsync(<FilteredList data={['Soup']} renderItem={({ item }) => <Text>{item}</Text>} />);
    expect(screen.getByTestId('keyboard-spacer')).toHaveStyle({ height: expectedHeight });
  },
);
