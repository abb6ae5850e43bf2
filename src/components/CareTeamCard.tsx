import type { UrgencyLevel } from '@sorrel/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { AppText } from './AppText';
import { CareTeamCallButton } from './CareTeamCallButton';
import { HelplineAdvice } from './HelplineAdvice';
import { Notice } from './Notice';

interface CareTeamCardProps {
  /** Why the user should call. */
  message: string;
  urgency: UrgencyLevel;
  showsCrisisLine?: boolean;
  /** Further advice or actions, shown last. */
  children?: ReactNode;
}

/** "Contact your care team now." It reads only what is stored on the device, so it works offline. */
export function CareTeamCard({
  message,
  urgency,
  showsCrisisLine = false,
  children,
}: CareTeamCardProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isEmergency = urgency === 'emergency';
  const callButton = <CareTeamCallButton variant={isEmergency ? 'urgentOutline' : 'urgent'} />;
  const helplineAdvice = (urgency !== 'care_team' || showsCrisisLine) && (
    <HelplineAdvice urgency={urgency} showsCrisisLine={showsCrisisLine} />
  );
  const [mainAction, secondaryAction] = isEmergency
    ? [helplineAdvice, callButton]
    : [callButton, helplineAdvice];

  // In large text, the message follows the main action, which it would push off the screen.
  return (
    <Notice tone="urgent" title={t('careTeam.title')} message={isLargeText ? undefined : message}>
      {mainAction}
      {isLargeText && <AppText>{message}</AppText>}
      {secondaryAction}
      {children}
    </Notice>
  );
}
