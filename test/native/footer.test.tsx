import { expect, it } from '@jest/globals';
import { renderAsync, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '../../src/components/AppText';
import { Footer } from '../../src/components/Footer';

it.each([
  { width: 390, height: 844, isKeyboardVisible: false, expected: 2 },
  { width: 390, height: 844, isKeyboardVisible: true, expected: 1.5 },
  { width: 320, height: 568, isKeyboardVisible: false, expected: 1.5 },
])(
  'limits the font scale to $expected at $width × $height with isKeyboardVisible $isKeyboardVisible',
  async ({ width, height, isKeyboardVisible, expected }) => {
    Dimensions.set({ window: { width, height, scale: 3, fontScale: 3 } });
    useKeyboardState.mockImplementation(selector => selector({ isVisible: isKeyboardVisible }));
    await renderAsync(
      <Footer>
        <AppText>Save</AppText>
      </Footer>,
    );
    expect(screen.getByText('Save')).toHaveProp('maxFontSizeMultiplier', expected);
  },
);
