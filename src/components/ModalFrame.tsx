import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, type FlexStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '../hooks/useTheme';

interface ModalFrameProps {
  label: string;
  isVisible: boolean;
  justify: FlexStyle['justifyContent'];
  onClose: () => void;
  children: ReactNode;
}

/** The scrim, dismissal and keyboard handling that sheets and dialogs share. */
export function ModalFrame({ label, isVisible, justify, onClose, children }: ModalFrameProps): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, { justifyContent: justify, backgroundColor: colors.scrim }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, alignItems: 'center' } });
