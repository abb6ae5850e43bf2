import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import welcomePicture from '../../assets/images/welcome.png';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { Screen } from '../../components/Screen';
import { space } from '../../constants/theme';
import type { AuthScreenProps } from '../../navigation/routes';
import { BAND_SLOPE_HEIGHT, BrandBand } from './BrandBand';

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
      <BrandBand>
        <AppText color="onBrand" align="center">
          {t('auth.welcome.tagline')}
        </AppText>
      </BrandBand>
      <View aria-hidden style={styles.pictureFrame}>
        <Image source={welcomePicture} resizeMode="cover" style={styles.picture} />
      </View>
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

const styles = StyleSheet.create({
  pictureFrame: {
    flexGrow: 1,
    minHeight: 270,
    marginTop: -BAND_SLOPE_HEIGHT - space.sm,
    marginBottom: space.xs,
    marginHorizontal: -space.md,
  },
  picture: { position: 'absolute', width: '100%', height: '100%' },
});
