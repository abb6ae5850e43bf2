import { toJpegDataUri, type FindingWithImage } from '@sorrel/domain';
import escapeHtml from 'lodash/escape';

import { LEAF_PATH, LEAF_TRANSFORMS, STEM_PATH } from '../../../../src/constants/sprig';
import { STYLESHEET } from './sharePageStyles';

// Without a script, the page cannot know the recipient's time zone.
const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
const INSTANT_FORMAT = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'long',
  timeStyle: 'short',
  timeZone: 'UTC',
});

const LOGO_SVG = `<svg viewBox="0 0 100 100" aria-hidden="true">
  <path d="${STEM_PATH}" fill="none" stroke="currentColor" stroke-width="5" stroke-linecap="round"/>
  ${LEAF_TRANSFORMS.map(transform => `<path d="${LEAF_PATH}" transform="${transform}" fill="currentColor"/>`).join('')}
</svg>`;

/** The document title is the same on every page, because browsers keep it in their history. */
const DOCUMENT_START = `<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>A private link</title>
    <link rel="icon" href="data:,">
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <header><div>${LOGO_SVG}Sorrel</div></header>
    <main>`;

const DOCUMENT_END = `</main>
    <footer>Shared privately with Sorrel.</footer>
  </body>
</html>`;

const UNAVAILABLE_CARD = `
    <div class="card">
      <h1>Link no longer available.</h1>
      <p>If you still need the document, please ask the sender for a new link.</p>
    </div>`;

function renderDocument(mainHtml: string): string {
  return DOCUMENT_START + mainHtml + DOCUMENT_END;
}

export function renderLandingPage(): string {
  return renderDocument(`
    <form class="card" method="post">
      <h1>A document has been shared with you</h1>
      <p>It is private, so open it where only you can see the screen. The sender can see how often it is opened.</p>
      <button class="button" type="submit">View finding</button>
    </form>`);
}

/** The same page for an unknown, expired, revoked or deleted link, so that it reveals none of these. */
export function renderUnavailablePage(): string {
  return renderDocument(UNAVAILABLE_CARD);
}

export function renderBusyPage(): string {
  return renderDocument(`
    <form class="card" method="post">
      <h1>Sorrel is very busy just now</h1>
      <p>Please try again in a moment.</p>
      <button class="button" type="submit">Try again</button>
    </form>`);
}

function renderFinding(
  { title, date, imageData }: FindingWithImage,
  pageNumber: number,
  pageCount: number,
): string {
  const imageUri = toJpegDataUri(imageData);
  const isOnlyPage = pageCount === 1;
  const position = isOnlyPage ? '' : ` · ${pageNumber} of ${pageCount}`;
  const fileName = isOnlyPage ? `finding-${date}.jpg` : `finding-${date}-${pageNumber}.jpg`;
  const downloadLabel = isOnlyPage ? 'Download' : `Download ${pageNumber} of ${pageCount}`;
  return `
    <section>
      <div class="summary">
        <div>
          <h1 dir="auto">${escapeHtml(title)}</h1>
          <p>Dated ${DATE_FORMAT.format(new Date(date))}${position}</p>
        </div>
        <a class="button" download="${escapeHtml(fileName)}" href="${imageUri}">${downloadLabel}</a>
      </div>
      <img alt="Photo of the shared document" src="${imageUri}">
    </section>`;
}

/** Yields one chunk for each finding. Fewer than `pageCount` findings means that the link ended meanwhile. */
export async function* renderFindingsPage(
  findings: AsyncIterable<FindingWithImage>,
  pageCount: number,
  expiresAt: Date,
): AsyncGenerator<string> {
  yield DOCUMENT_START;
  if (pageCount > 1) {
    yield `<p class="page-count">${pageCount} pages have been shared with you.</p>`;
  }
  let pageNumber = 0;
  for await (const finding of findings) {
    pageNumber += 1;
    yield renderFinding(finding, pageNumber, pageCount);
  }
  yield pageNumber === pageCount
    ? `<p class="expiry">This link works until ${INSTANT_FORMAT.format(expiresAt)} UTC, unless the sender ends it sooner.</p>`
    : UNAVAILABLE_CARD;
  yield DOCUMENT_END;
}
