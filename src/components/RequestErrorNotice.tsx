import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { describeRequestError } from '../helpers/errorMessages';
import { Notice } from './Notice';

/** Shows and announces the error of a mutation. Renders nothing while `error` is null. */
export function RequestErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation();
  const message = error && describeRequestError(error, t);

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? <Notice tone="urgent" icon="alert-circle-outline" message={message} /> : null;
}
