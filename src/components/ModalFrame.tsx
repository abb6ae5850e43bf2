import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, type FlexStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { ContentHiddenContext } from '../context/contentHiddenContext';
import { MaxFontScaleContext } from '../context/maxFontScaleContext';
import { useColors } from '../hooks/useTheme';
import { LockableContent } from './LockableContent';

interface ModalFrameProps {
  label: string;
  isVisible: boolean;
  justify: FlexStyle['justifyContent'];
  onClose: () => void;
  children: ReactNode;
}

/**
 * Defers a modal that opens while the app is locked. Both platforms stack the latest modal on top, where it
 * would intercept the lock screen's touches. A modal that is already presented stays, and keeps its state.
 */
function useIsPresented(isVisible: boolean): boolean {
  const isContentHidden = useContext(ContentHiddenContext);
  const [wasPresented, setWasPresented] = useState(false);
  const isPresented = isVisible && (wasPresented || !isContentHidden);
  if (isPresented !== wasPresented) {
    setWasPresented(isPresented);
  }
  return isPresented;
}

/** The scrim, dismissal and keyboard handling that sheets and dialogs share. */
export function ModalFrame({ label, isVisible, justify, onClose, children }: ModalFrameProps): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const isPresented = useIsPresented(isVisible);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isPresented}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <LockableContent>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, { justifyContent: justify, backgroundColor: colors.scrim }]}
        >
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
          {/* A modal that opens from a footer must not inherit the footer's limit. */}
          <MaxFontScaleContext value={undefined}>{children}</MaxFontScaleContext>
        </KeyboardAvoidingView>
      </LockableContent>
    </Modal>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, alignItems: 'center' } });
