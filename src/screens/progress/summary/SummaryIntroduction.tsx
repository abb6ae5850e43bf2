import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { G, Rect } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { Stack } from '../../../components/Stack';
import { SummaryCard } from '../../../components/SummaryCard';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useColors } from '../../../hooks/useTheme';

const BAR_HEIGHTS = [9, 20, 25, 16, 11, 7];
const LINE_WIDTHS = [46, 38, 42];

function PageIllustration(): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={84} height={104} viewBox="0 0 84 104">
      <G transform="rotate(7 42 52)">
        <Rect x={12} y={8} width={64} height={88} rx={6} fill={colors.summaryBorder} />
      </G>
      <Rect x={6} y={8} width={64} height={88} rx={6} fill={colors.onSummary} />
      <Rect x={15} y={18} width={30} height={5} rx={2.5} fill={colors.brand} />
      {BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={height}
          x={15 + index * 8}
          y={57 - height}
          width={6}
          height={height}
          rx={2}
          fill={colors.leaf}
        />
      ))}
      {LINE_WIDTHS.map((width, index) => (
        <Rect
          key={width}
          x={15}
          y={66 + index * 8}
          width={width}
          height={3}
          rx={1.5}
          fill={colors.onSummarySecondary}
        />
      ))}
    </Svg>
  );
}

export function SummaryIntroduction(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <SummaryCard row gap="md">
      {!isLargeText && <PageIllustration />}
      <Stack fill gap="xs">
        <AppText variant="subheading" color="onSummary">
          {t('progress.summary.headline')}
        </AppText>
        <AppText variant="caption" color="onSummarySecondary">
          {t('progress.summary.message')}
        </AppText>
      </Stack>
    </SummaryCard>
  );
}
