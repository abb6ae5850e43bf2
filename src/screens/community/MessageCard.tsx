import type { Message, MessageKind } from '@sorrel/domain';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Stack } from '../../components/Stack';
import { radius } from '../../constants/theme';
import { useCurrentMinute } from '../../hooks/useClock';
import { createUseStyles } from '../../hooks/useTheme';
import { DeleteMessageDialog } from './DeleteMessageDialog';
import { ReportSheet } from './ReportSheet';

interface MessageCardProps {
  kind: MessageKind;
  message: Message;
  /** The text and any actions. */
  children: ReactNode;
}

export function MessageCard({ kind, message, children }: MessageCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useCurrentMinute();
  // An id rather than a flag, because the list recycles this card for other messages.
  const [actionMessageId, setActionMessageId] = useState<string>();

  const { id, nickname, mine, createdAt } = message;
  const isNew = differenceInMinutes(now, createdAt) < 1;
  const age = isNew ? t('community.justNow') : formatDistanceStrict(createdAt, now, { addSuffix: true });
  const ActionDialog = mine ? DeleteMessageDialog : ReportSheet;

  return (
    <Card role="article" gap="xs" style={styles.card}>
      <Stack row>
        <Stack aria-hidden align="center" justify="center" style={[styles.avatar, mine && styles.ownAvatar]}>
          <AppText variant="bodyStrong" color={mine ? 'primary' : 'teal'} allowFontScaling={false}>
            {Array.from(nickname)[0]?.toUpperCase()}
          </AppText>
        </Stack>
        <Stack fill gap="none">
          <AppText variant="bodyStrong">{nickname}</AppText>
          <AppText variant="caption" color="textSecondary">
            {age}
          </AppText>
        </Stack>
        <IconButton
          variant="plain"
          icon={mine ? 'trash-can-outline' : 'flag-outline'}
          label={mine ? t(`community.${kind}.delete`) : t('community.reportOrBlock', { nickname })}
          onPress={() => setActionMessageId(id)}
        />
      </Stack>
      {message.hidden && (
        <Notice tone="caution" icon="eye-off-outline" message={t('community.awaitingReview')} />
      )}
      {children}
      {actionMessageId === id && (
        <ActionDialog kind={kind} message={message} onClose={() => setActionMessageId(undefined)} />
      )}
    </Card>
  );
}

const useStyles = createUseStyles(colors => ({
  card: { padding: 12 },
  avatar: { width: 40, height: 40, borderRadius: radius.pill, backgroundColor: colors.tealSurface },
  ownAvatar: { backgroundColor: colors.leafSurface },
}));
