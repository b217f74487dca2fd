import { getDocumentTitle } from '../documents/index.js';
import { joinNonEmpty } from '../text/index.js';
import { toSingleLine, truncateToBytes } from './plainText.js';

// Reserved by a file system, or special in the file:// URI that is shared.
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%]+/g;
const MAX_BASE_NAME_BYTES = 180;

export const getPrintedTitle = (document, purpose) =>
  purpose === 'receipt' ? 'Receipt' : getDocumentTitle(document);

/** Returns, for example, "Invoice INV-0007 - Business". */
export function buildDocumentName(document, { purpose } = {}) {
  const title = getPrintedTitle(document, purpose);
  const reference = joinNonEmpty([title, document.number], ' ');
  return toSingleLine(
    joinNonEmpty([reference, document.businessSnapshot.name], ' - '),
  );
}

export function buildFileName(
  document,
  { purpose, extension = 'pdf', pageNumber } = {},
) {
  const safeName = buildDocumentName(document, { purpose }).replace(
    RESERVED_CHARACTERS,
    '-',
  );
  const baseName = truncateToBytes(safeName, MAX_BASE_NAME_BYTES).replace(
    /^[. ]+|[. ]+$/g,
    '',
  );
  const pageSuffix = pageNumber ? ` - page ${pageNumber}` : '';
  return `${baseName}${pageSuffix}.${extension}`;
}
