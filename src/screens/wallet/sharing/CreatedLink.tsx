import type { ShareRequest } from '@sorrel/domain';
import { toByteArray } from 'base64-js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type { Svg } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Stack } from '../../../components/Stack';
import { radius } from '../../../constants/theme';
import { useDevice, useShowToast } from '../../../context/appContexts';
import { useAppNavigation } from '../../../navigation/routes';

const QR_CODE_SIZE = 240;
/** Scanners need a margin of four modules. The code stays black on white in dark mode for the same reason. */
const QR_QUIET_ZONE = 24;

export function CreatedLink({ url, request }: { url: string; request: ShareRequest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const { sharing } = useDevice();
  const [qrCode, setQrCode] = useState<Svg | null>(null);
  const message = t('wallet.link.message', { url });

  function showSendError(): void {
    showToast(t('wallet.link.sendFailed'), 'error');
  }

  function sendLink(): void {
    sharing.shareText(message).catch(showSendError);
  }

  function sendQrCode(): void {
    qrCode?.toDataURL(base64 => {
      const content = Uint8Array.from(toByteArray(base64));
      sharing
        .shareFile({ fileName: 'qr-code.png', mimeType: 'image/png', content, message })
        .catch(showSendError);
    });
  }

  const footer = (
    <Stack row wrap>
      <Button fill variant="secondary" label={t('wallet.link.done')} onPress={() => navigation.goBack()} />
      <Button fill icon="share-variant-outline" label={t('wallet.link.send')} onPress={sendLink} />
    </Stack>
  );
  return (
    <Screen header={<ScreenHeader title={t('wallet.link.title')} />} footer={footer}>
      <Card>
        <AppText role="heading" variant="heading" align="center">
          {t('wallet.link.recipient', { recipientLabel: request.recipientLabel })}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('wallet.link.lifetime', { count: request.days })}
        </AppText>
        <View accessible role="img" aria-label={t('wallet.link.qrCode')} style={styles.qrCode}>
          <QRCode value={url} size={QR_CODE_SIZE} quietZone={QR_QUIET_ZONE} getRef={setQrCode} />
        </View>
        <AppText selectable variant="caption" color="teal" align="center">
          {url}
        </AppText>
        <Button variant="link" icon="qrcode" label={t('wallet.link.sendQrCode')} onPress={sendQrCode} />
      </Card>
      <Notice icon="lock-outline" message={t('wallet.link.shownOnce')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  qrCode: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius.button },
});
