import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import type { Telephony } from '../device/telephony';

export const phoneTelephony: Telephony = {
  dialNumber: digits => Linking.openURL(`tel:${digits}`),
  getRegionCode: () => getLocales()[0].regionCode,
};
