import { getShareStatus, listShareFindingIds, toLocalTime, type Share } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Stack } from '../../../components/Stack';
import { formatFullDate } from '../../../helpers/dateFormats';
import { useClockValue } from '../../../hooks/useClock';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useFindings } from '../useFindings';
import { RevokeButton } from './RevokeButton';

interface ShareCardProps {
  share: Share;
  /** Lists what the link shows. */
  hasFindingTitles: boolean;
  onRenew?: () => void;
}

export function ShareCard({ share, hasFindingTitles, onRenew }: ShareCardProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const findings = useFindings() ?? [];
  const sharedFindings = listShareFindingIds(share).flatMap(
    id => findings.find(finding => finding.id === id) ?? [],
  );
  const status = useClockValue(now => getShareStatus(share, now));
  const isLive = status === 'live';
  const expiresAt = new Date(share.expiresAt);
  return (
    <Card role="group" aria-label={share.recipientLabel}>
      <Stack row align="flex-start">
        {!isLargeText && <IconTile icon={isLive ? 'link-variant' : 'link-variant-off'} />}
        <Stack fill gap="xxs">
          <AppText variant="bodyStrong">{share.recipientLabel}</AppText>
          {hasFindingTitles && sharedFindings.map(({ id, title }) => <AppText key={id}>{title}</AppText>)}
          <AppText variant="captionStrong" color={isLive ? 'teal' : 'textSecondary'}>
            {t(`wallet.links.status.${status}`, {
              date: formatFullDate(expiresAt),
              time: toLocalTime(expiresAt),
            })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('wallet.links.views', { count: share.views })}
          </AppText>
        </Stack>
      </Stack>
      {(isLive || onRenew) && (
        <Stack row wrap>
          {isLive && <RevokeButton share={share} />}
          {onRenew && (
            <Button
              fill
              variant="secondary"
              icon="link-variant-plus"
              label={t('wallet.links.renew')}
              onPress={onRenew}
            />
          )}
        </Stack>
      )}
    </Card>
  );
}
