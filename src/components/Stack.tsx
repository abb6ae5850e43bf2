import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

import { space, type SpaceName } from '../constants/theme';

export interface StackProps extends ViewProps {
  /** Lays the children out horizontally and centres them vertically. */
  row?: boolean;
  gap?: SpaceName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Stack({
  row,
  gap = 'sm',
  align,
  justify,
  wrap,
  fill,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layout: FlexStyle = {
    flexDirection: row ? 'row' : 'column',
    gap: space[gap],
    alignItems: align ?? (row ? 'center' : 'stretch'),
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <View {...viewProps} style={[layout, fill && { flex: 1 }, style]} />;
}
