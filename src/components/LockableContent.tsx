import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContentHiddenContext } from '../context/contentHiddenContext';

/**
 * Hides `children` for the app lock. They stay mounted, so typed text is kept and audio plays on.
 * Each `Modal` needs its own, because a native modal inherits no opacity from its React ancestors.
 */
export function LockableContent({ children }: { children: ReactNode }): ReactElement {
  const isHidden = useContext(ContentHiddenContext);
  return (
    <View collapsable={false} aria-hidden={isHidden} style={[styles.content, isHidden && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
