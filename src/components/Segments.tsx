import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, space } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { createUseStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const MAX_LARGE_OPTIONS_IN_ROW = 3;

interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  /** Null while nothing is selected. */
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

export function Segments<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
  const hasTwoColumns = useIsLargeText() && options.length > MAX_LARGE_OPTIONS_IN_ROW;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.label}
            label={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[styles.segment, hasTwoColumns && styles.halfWidth, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'onPrimary' : 'text'}
              align="center"
              maxFontSizeMultiplier={hasTwoColumns ? undefined : MAX_CONTROL_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xxs,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: colors.leafBorder,
    backgroundColor: colors.leafSurface,
  },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.sm, borderRadius: 26 },
  halfWidth: { minWidth: '50%' },
  selected: { backgroundColor: colors.primary },
}));
