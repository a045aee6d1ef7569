export type LayoutEntry = { key: string } & (
  | { type: 'header'; documentNumber: number }
  | { type: 'row'; pageNumbers: number[] }
  | { type: 'gap'; afterPage: number; isSplit: boolean }
);

/** Lays out the pages two to a row. A split ends its row, and each part gets a header. */
export function layOutPages(
  pageCount: number,
  splitAfterPages: number[],
): LayoutEntry[] {
  const entries: LayoutEntry[] = [];
  let documentNumber = 0;
  let firstPage = 1;

  while (firstPage <= pageCount) {
    if (firstPage === 1 || splitAfterPages.includes(firstPage - 1)) {
      documentNumber += 1;
      entries.push({
        type: 'header',
        key: `header-${firstPage}`,
        documentNumber,
      });
    }
    const isAlone =
      firstPage === pageCount || splitAfterPages.includes(firstPage);
    const pageNumbers = isAlone ? [firstPage] : [firstPage, firstPage + 1];
    entries.push({ type: 'row', key: `row-${firstPage}`, pageNumbers });
    firstPage += pageNumbers.length;

    const afterPage = firstPage - 1;
    if (afterPage < pageCount) {
      const isSplit = splitAfterPages.includes(afterPage);
      entries.push({
        type: 'gap',
        key: `gap-${afterPage}`,
        afterPage,
        isSplit,
      });
    }
  }
  return entries;
}
