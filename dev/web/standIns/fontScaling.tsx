// react-native-web reports a constant `fontScale` of 1 and ignores the font scaling props.
// This module adds both, so that the app's own code needs no case for the browser.
import { createContext, use, type ReactElement, type ReactNode, type Ref } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, useWindowDimensions, type TextProps } from 'react-native';

import { getControls, subscribeToControls } from '../previewControls';

interface ForwardRefComponent {
  render: (props: TextProps, ref: Ref<unknown>) => ReactElement;
}

const FontScaleContext = createContext(1);

function scaleTextStyle(style: TextProps['style'], fontScale: number): TextProps['style'] {
  const { fontSize, lineHeight } = StyleSheet.flatten(style ?? {});
  return [
    style,
    { fontSize: fontSize && fontSize * fontScale, lineHeight: lineHeight && lineHeight * fontScale },
  ];
}

function addFontScaling(component: ForwardRefComponent): void {
  const renderUnscaled = component.render;
  component.render = function ScaledText(props, ref) {
    const maxFontScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    const fontScale = Math.min(use(FontScaleContext), maxFontScale ?? Infinity);
    const element = renderUnscaled(
      fontScale === 1 ? props : { ...props, style: scaleTextStyle(props.style, fontScale) },
      ref,
    );
    // Nested text inherits the limit of its parent.
    return maxFontScale ? <FontScaleContext value={fontScale}>{element}</FontScaleContext> : element;
  };
}

function setWindowFontScale(): void {
  Dimensions.get('window').fontScale = getControls().fontScale;
}

/** Call before the first render, so that its `Dimensions` listener runs before those of the app. */
export function installFontScaling(): void {
  addFontScaling(Text as unknown as ForwardRefComponent);
  addFontScaling(TextInput as unknown as ForwardRefComponent);

  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);
  subscribeToControls(() => {
    if (getControls().fontScale !== Dimensions.get('window').fontScale) {
      // `Dimensions` notifies its listeners only on this event.
      window.visualViewport?.dispatchEvent(new Event('resize'));
    }
  });
}

export function FontScaleProvider({ children }: { children: ReactNode }): ReactElement {
  return <FontScaleContext value={useWindowDimensions().fontScale}>{children}</FontScaleContext>;
}
