import type { UrgencyLevel } from '@sorrel/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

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
  const isEmergency = urgency === 'emergency';
  return (
    <Notice tone="urgent" title={t('careTeam.title')} message={message}>
      {!isEmergency && <CareTeamCallButton variant="urgent" />}
      {(urgency !== 'care_team' || showsCrisisLine) && (
        <HelplineAdvice urgency={urgency} showsCrisisLine={showsCrisisLine} />
      )}
      {isEmergency && <CareTeamCallButton variant="urgentOutline" />}
      {children}
    </Notice>
  );
}
