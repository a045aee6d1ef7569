import { useMutation, useQuery } from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useApi } from './ApiContext';
import { useInvalidateAfterEvent } from './invalidation';
import { createAccountKey } from './queryKeys';
import type { ResponseBody } from './types';

export type Tag = ResponseBody<'get', '/tags'>['items'][number];
export type TagReference = Pick<Tag, 'id' | 'name'>;

export function useTags() {
  const api = useApi();
  const accountId = useActiveAccountId();

  return useQuery({
    queryKey: createAccountKey(accountId, 'tags'),
    queryFn: async ({ signal }) =>
      (await api.get('/tags', { accountId, signal })).items,
  });
}

/** Creates a tag, or resolves to the existing tag of the same name. */
export function useCreateTag() {
  const api = useApi();
  const accountId = useActiveAccountId();
  const invalidateAfterEvent = useInvalidateAfterEvent();

  return useMutation({
    mutationFn: (name: string) =>
      api.post('/tags', { accountId, body: { name } }),
    onSuccess: () => {
      invalidateAfterEvent('tag_list_changed');
    },
  });
}

export function useRenameTag() {
  const api = useApi();
  const accountId = useActiveAccountId();
  const invalidateAfterEvent = useInvalidateAfterEvent();

  return useMutation({
    mutationFn: ({ id, name }: TagReference) =>
      api.patch('/tags/{tag_id}', {
        accountId,
        path: { tag_id: id },
        body: { name },
      }),
    onSuccess: () => invalidateAfterEvent('tag_changed'),
  });
}

export function useDeleteTag(tagId: string) {
  const api = useApi();
  const accountId = useActiveAccountId();
  const invalidateAfterEvent = useInvalidateAfterEvent();

  return useMutation({
    mutationFn: () =>
      api.delete('/tags/{tag_id}', { accountId, path: { tag_id: tagId } }),
    onSuccess: () => invalidateAfterEvent('tag_changed'),
  });
}
