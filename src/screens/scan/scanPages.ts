import type { FilePath, StoredFile } from '../../services/types';
import type { ScanPage } from '../../store/uploadQueueSlice';

export const MAX_PAGE_COUNT = 30;

export const PHOTO_ASPECT_RATIO = 3 / 4;

export type PageAction =
  | { type: 'add'; image: StoredFile }
  | { type: 'restore'; page: ScanPage; index: number }
  | { type: 'move'; path: FilePath; index: number }
  | { type: 'rotate' | 'delete'; path: FilePath };

function insertPage(
  pages: ScanPage[],
  page: ScanPage,
  index: number,
): ScanPage[] {
  return pages.length < MAX_PAGE_COUNT
    ? [...pages.slice(0, index), page, ...pages.slice(index)]
    : pages;
}

function omitPage(pages: ScanPage[], path: FilePath): ScanPage[] {
  return pages.filter(page => page.path !== path);
}

export function reducePages(pages: ScanPage[], action: PageAction): ScanPage[] {
  switch (action.type) {
    case 'add':
      return insertPage(pages, { ...action.image, rotation: 0 }, pages.length);
    case 'restore':
      return insertPage(
        omitPage(pages, action.page.path),
        action.page,
        action.index,
      );
    case 'move': {
      const page = pages.find(({ path }) => path === action.path);
      return page
        ? insertPage(
            omitPage(pages, page.path),
            page,
            Math.max(action.index, 0),
          )
        : pages;
    }
    case 'rotate':
      return pages.map(page =>
        page.path === action.path
          ? { ...page, rotation: (page.rotation + 90) % 360 }
          : page,
      );
    case 'delete':
      return omitPage(pages, action.path);
  }
}
