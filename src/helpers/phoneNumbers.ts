/** The characters to dial. In `+44 (0)20 …` the bracketed trunk prefix must not be dialled. */
export function toDialDigits(phoneNumber: string): string {
  const withoutTrunkPrefix = phoneNumber.replace(/(\d\D*)\(0\)/, '$1');
  return withoutTrunkPrefix.replace(/[^\d+]/g, '');
}
