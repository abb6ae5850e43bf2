import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../constants/icons';
import { radius, type ColorName } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { IconText } from './IconText';
import { Stack } from './Stack';

type NoticeTone = 'info' | 'caution' | 'urgent';

const TONES: Record<NoticeTone, { text: ColorName; surface: ColorName; border: ColorName; icon: IconName }> =
  {
    info: { text: 'teal', surface: 'tealSurface', border: 'tealSurface', icon: 'information-outline' },
    caution: {
      text: 'caution',
      surface: 'cautionSurface',
      border: 'cautionBorder',
      icon: 'shield-alert-outline',
    },
    urgent: { text: 'urgent', surface: 'urgentSurface', border: 'urgentBorder', icon: 'alert' },
  };

interface NoticeProps {
  tone?: NoticeTone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Actions, shown below the text. */
  children?: ReactNode;
}

export function Notice({ tone = 'info', icon, title, message, children }: NoticeProps): ReactElement {
  const colors = useColors();
  const { text, surface, border, icon: toneIcon } = TONES[tone];
  const hasIcon = !useIsLargeText() || tone !== 'info';
  const variant = title === undefined ? 'body' : 'bodyStrong';
  return (
    <Stack
      role={tone === 'urgent' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[surface], borderColor: colors[border] }]}
    >
      <Stack gap="xs">
        {hasIcon ? (
          <IconText icon={icon ?? toneIcon} iconColor={text} textColor={text} variant={variant}>
            {title ?? message}
          </IconText>
        ) : (
          <AppText variant={variant} color={text}>
            {title ?? message}
          </AppText>
        )}
        {title !== undefined && message !== undefined && <AppText>{message}</AppText>}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ notice: { padding: 12, borderRadius: radius.button, borderWidth: 1 } });
