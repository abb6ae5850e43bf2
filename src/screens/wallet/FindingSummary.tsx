import { toJpegDataUri } from '@sorrel/domain';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement, ReactNode } from 'react';
import { Image } from 'react-native';

import { AppText } from '../../components/AppText';
import { Stack } from '../../components/Stack';
import { formatFullDate } from '../../helpers/dateFormats';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createUseStyles } from '../../hooks/useTheme';
import type { WalletFinding } from '../../storage/findingRepository';
import { UploadBadge } from './UploadBadge';

/** The thumbnail, title and date of a finding. `children` follow the date. */
export function FindingSummary({
  finding,
  children,
}: {
  finding: WalletFinding;
  children?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Stack row={!isLargeText} style={styles.summary}>
      <Image aria-hidden source={{ uri: toJpegDataUri(finding.thumbnailData) }} style={styles.thumbnail} />
      <Stack fill={!isLargeText} gap="xxs">
        <AppText variant="bodyStrong">{finding.title}</AppText>
        <AppText variant="captionStrong" color="teal">
          {formatFullDate(parseISO(finding.date))}
        </AppText>
        {children}
        <UploadBadge status={finding.uploadStatus} />
      </Stack>
    </Stack>
  );
}

const useStyles = createUseStyles(colors => ({
  summary: { flexGrow: 1, flexShrink: 1, gap: 12 },
  thumbnail: {
    width: 64,
    height: 80,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.skeleton,
  },
}));
