import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `onSaved` and closes the screen when `isSaved` becomes true.
 * It uses an effect, so that the screen closes after the render that deactivates `UnsavedChangesGuard`.
 */
export function useCloseAfterSave(isSaved: boolean, onSaved?: () => void): void {
  const navigation = useNavigation();
  const closeScreen = useEffectEvent(() => {
    onSaved?.();
    navigation.goBack();
  });

  useEffect(() => {
    if (isSaved) {
      closeScreen();
    }
  }, [isSaved]);
}
