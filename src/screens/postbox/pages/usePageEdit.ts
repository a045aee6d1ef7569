import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import type { Schemas } from '../../../api/types';

type Rotation = Schemas['PageEdit']['rotations'][number];

const NEXT_ROTATIONS = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;

/**
 * Holds the unsaved rotations and splits. Each change draws a new `clientId`, so that the server
 * takes only an identical request for the retry of one whose response was lost.
 */
export function usePageEdit(pageCount: number) {
  const [edit, setEdit] = useState(() => ({
    clientId: createUuid(),
    rotations: new Array<Rotation>(pageCount).fill(0),
    splitAfterPages: [] as number[],
  }));
  const { rotations, splitAfterPages } = edit;

  function rotatePage(pageNumber: number) {
    setEdit({
      ...edit,
      clientId: createUuid(),
      rotations: rotations.map((rotation, index) =>
        index + 1 === pageNumber ? NEXT_ROTATIONS[rotation] : rotation,
      ),
    });
  }

  function toggleSplit(afterPage: number) {
    setEdit({
      ...edit,
      clientId: createUuid(),
      splitAfterPages: splitAfterPages.includes(afterPage)
        ? splitAfterPages.filter(pageNumber => pageNumber !== afterPage)
        : [...splitAfterPages, afterPage],
    });
  }

  const hasChanges = splitAfterPages.length > 0 || rotations.some(Boolean);
  return { edit, hasChanges, rotatePage, toggleSplit };
}
