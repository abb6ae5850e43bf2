const TRAILING_URL_PATTERN = /https?:\/\/\S+$/i;

export function isHttpsUrl(url: string): boolean {
  return /^https:\/\/[^\s/]/i.test(url);
}

/** Splits an entry of `LibraryItem.sources`. `url` is null unless the entry ends in an https URL. */
export function parseSource(source: string): { citation: string; url: string | null } {
  const trimmedSource = source.trim();
  const url = TRAILING_URL_PATTERN.exec(trimmedSource)?.[0] ?? '';
  const citation = trimmedSource.replace(TRAILING_URL_PATTERN, '').trim();
  return { citation: citation || url, url: isHttpsUrl(url) ? url : null };
}
