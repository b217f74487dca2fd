const PRINT_MARGIN = { top: 38, right: 44, bottom: 46, left: 44 };

// Whole points, which Android requires. fitPageSize adjusts the mobile height.
const PAGE_FORMATS = {
  a4: { width: 595, height: 842, margin: PRINT_MARGIN },
  letter: { width: 612, height: 792, margin: PRINT_MARGIN },
  mobile: {
    width: 300,
    height: 2000,
    margin: { top: 18, right: 18, bottom: 34, left: 18 },
  },
};

function getPageFormat(format) {
  if (!Object.keys(PAGE_FORMATS).includes(format)) {
    throw new RangeError(
      `format must be a4, letter or mobile, received "${format}"`,
    );
  }
  return PAGE_FORMATS[format];
}

/** Returns `{width, height}` in points. */
export function pageSize(format) {
  const { width, height } = getPageFormat(format);
  return { width, height };
}

/** Returns `{top, right, bottom, left}` in points. The printer applies it. */
export function getPageMargin(format) {
  return getPageFormat(format).margin;
}
