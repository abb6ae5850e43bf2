import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** The keyboard overlaps the window on iOS and on edge-to-edge Android; neither resizes the list. */
function KeyboardSpacer(): ReactElement {
  const height = useKeyboardState(keyboard => (keyboard.isVisible ? keyboard.height : 0));
  return <View testID="keyboard-spacer" style={{ height }} />;
}

interface FilteredListProps<Item> extends Omit<FlashListProps<Item>, 'ListFooterComponent'> {
  footer?: ReactNode;
}

/** A recycling list for search or filter results. Its last row can be scrolled clear of the keyboard. */
export function FilteredList<Item>({ footer, ...listProps }: FilteredListProps<Item>): ReactElement {
  return (
    <FlashList
      {...listProps}
      ListFooterComponent={
        <>
          {footer}
          <KeyboardSpacer />
        </>
      }
      // Filtering replaces the items, and anchoring to a surviving item would make the list jump.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}
