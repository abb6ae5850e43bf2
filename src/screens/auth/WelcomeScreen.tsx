import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { Screen } from '../../components/Screen';
import type { AuthScreenProps } from '../../navigation/routes';
import { BrandBand } from './BrandBand';
import { WelcomePicture } from './WelcomePicture';

export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const [isConfirmed, setIsConfirmed] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function handleContinue(): void {
    setHasSubmitted(true);
    if (isConfirmed) {
      navigation.navigate('SignUp');
    }
  }

  return (
    <Screen hasBrandBand>
      <BrandBand style={{ flexGrow: 1 }}>
        <AppText color="onBrand" align="center">
          {t('auth.welcome.tagline')}
        </AppText>
      </BrandBand>
      <WelcomePicture />
      <Card gap="xs">
        <AppText role="heading" variant="bodyStrong">
          {t('auth.welcome.disclaimerTitle')}
        </AppText>
        <AppText color="textSecondary">{t('auth.welcome.disclaimer')}</AppText>
      </Card>
      <Checkbox
        label={t('auth.welcome.confirmation')}
        isChecked={isConfirmed}
        onChange={setIsConfirmed}
        errorMessage={hasSubmitted && !isConfirmed ? t('auth.welcome.confirmationRequired') : undefined}
      />
      <Button label={t('common.continue')} onPress={handleContinue} />
    </Screen>
  );
}
