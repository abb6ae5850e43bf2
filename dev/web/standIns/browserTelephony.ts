import type { Telephony } from '../../../src/device/telephony';

/** A browser dialog in place of the dialler, so that the preview never calls an emergency number. */
export const browserTelephony: Telephony = {
  dialNumber: async digits => window.alert(`A phone would now call ${digits}`),
  getRegionCode: () => new Intl.Locale(navigator.language).region ?? null,
};
