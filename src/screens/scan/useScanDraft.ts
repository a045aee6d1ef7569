import { useEffect, useEffectEvent } from 'react';
import { v4 as createUuid } from 'uuid';

import { useActiveAccountId } from '../../context/ActiveAccountIdContext';
import { useServices } from '../../context/ServicesContext';
import { useUserId } from '../../context/SessionContext';
import type { StoredFile } from '../../services/types';
import { useAppSelector, useAppStore } from '../../store/hooks';
import {
  addScanDraft,
  addUploads,
  selectScanDraft,
  updateScanDraft,
  type ScanDraft,
} from '../../store/uploadQueueSlice';
import { convertDraftToUpload } from '../../sync/scanDrafts';
import { storeDescriptor, storeScanPage } from '../../sync/uploadFiles';
import { useDiscardEntry } from '../../sync/uploadHooks';
import { reducePages, type PageAction } from './scanPages';

/** Edits the user's one scan draft for the active account. The first page creates it on disk. */
export function useScanDraft() {
  const { files } = useServices();
  const store = useAppStore();
  const discardEntry = useDiscardEntry();
  const owner = { userId: useUserId(), accountId: useActiveAccountId() };
  const draft = useAppSelector(state => selectScanDraft(state, owner));

  // A capture and an Undo toast outlive the render that started them.
  function applyPageAction(clientId: string | undefined, action: PageAction) {
    const latestDraft = selectScanDraft(store.getState(), owner);
    if (latestDraft && latestDraft.clientId === clientId) {
      const pages = reducePages(latestDraft.pages, action);
      store.dispatch(updateScanDraft({ ...latestDraft, pages }));
    }
  }

  async function createDraft(): Promise<ScanDraft> {
    const newDraft = { ...owner, clientId: createUuid(), name: '', pages: [] };
    await storeDescriptor(files, newDraft);
    store.dispatch(addScanDraft(newDraft));
    return newDraft;
  }

  async function addPage(temporaryImage: StoredFile) {
    const { clientId } =
      selectScanDraft(store.getState(), owner) ?? (await createDraft());
    const image = await storeScanPage(files, clientId, temporaryImage);
    applyPageAction(clientId, { type: 'add', image });
  }

  function setName(name: string) {
    if (draft) {
      store.dispatch(updateScanDraft({ ...draft, name }));
    }
  }

  async function enqueueDraft() {
    if (draft) {
      const upload = convertDraftToUpload(draft);
      await storeDescriptor(files, upload);
      store.dispatch(addUploads([upload]));
    }
  }

  function discardDraft() {
    if (draft) {
      discardEntry(draft.clientId);
    }
  }

  // The files of deleted pages are kept for Undo until the screen closes.
  const discardEmptyDraft = useEffectEvent(() => {
    if (draft?.pages.length === 0) {
      discardDraft();
    }
  });
  useEffect(() => () => discardEmptyDraft(), []);

  return {
    name: draft?.name ?? '',
    pages: draft?.pages ?? [],
    addPage,
    changePages: (action: PageAction) =>
      applyPageAction(draft?.clientId, action),
    setName,
    enqueueDraft,
    discardDraft,
  };
}
