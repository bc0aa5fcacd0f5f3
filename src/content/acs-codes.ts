function getLeadingParts(acsCode: string, partCount: number): string {
  return acsCode.split('.').slice(0, partCount).join('.');
}

/** `PA.I.A.K1` gives `PA`. */
export function getAcsPrefix(acsCode: string): string {
  return getLeadingParts(acsCode, 1);
}

/** `PA.I.A.K1` gives `PA.I`. */
export function getAcsAreaCode(acsCode: string): string {
  return getLeadingParts(acsCode, 2);
}

/** `PA.I.A.K1` gives `PA.I.A`. */
export function getAcsTaskCode(acsCode: string): string {
  return getLeadingParts(acsCode, 3);
}
