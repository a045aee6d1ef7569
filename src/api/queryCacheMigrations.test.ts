import type { InfiniteData } from '@tanstack/react-query';
import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';
import { z } from 'zod';

import openApi from '../../server/openapi.json';
import {
  RELEASE_ACCOUNT_ID,
  RELEASE_USER_ID,
  restoreReleaseState,
} from '../../test/restoreReleaseState';
import { createQueryClient } from './queryClient';
import {
  ACCOUNTS_KEY,
  createAccountKey,
  PROFILE_KEY,
  type AccountResource,
} from './queryKeys';
import { createPersistOptions, createQueryPersister } from './queryPersistence';
import type { Schemas } from './types';

/** Returns the data of the queries below `queryKey` in the restored cache of release 1.0.0. */
async function restoreQueryData<Data>(queryKey: readonly unknown[]) {
  const { keyValueStore } = await restoreReleaseState();
  const queryClient = createQueryClient();
  await persistQueryClientRestore({
    queryClient,
    ...createPersistOptions(
      createQueryPersister(keyValueStore),
      RELEASE_USER_ID,
    ),
  });
  return queryClient
    .getQueriesData<Data>({ queryKey })
    .flatMap(([, data]) => data!);
}

function createKey(resource: AccountResource, kind: string) {
  return createAccountKey(RELEASE_ACCOUNT_ID, resource, kind);
}

/** Returns how `items` differ from a non-empty list of the OpenAPI schema `name`. */
function listSchemaIssues(items: unknown[], name: keyof Schemas) {
  const definitions = JSON.stringify(
    openApi.components.schemas,
    (key, value) => (key === 'format' ? undefined : value),
  ).replaceAll('#/components/schemas/', '#/$defs/');
  const schema = z.fromJSONSchema({
    type: 'array',
    minItems: 1,
    items: { $ref: `#/$defs/${name}` },
    $defs: JSON.parse(definitions),
  });
  return schema.safeParse(items).error?.issues ?? [];
}

it.each([
  ['Account', ACCOUNTS_KEY],
  ['Profile', PROFILE_KEY],
  ['DocumentDetail', createKey('documents', 'detail')],
  ['InvoiceSummary', createKey('invoices', 'summary')],
] as const)(
  'migrates each cached %s to the current schema',
  async (name, queryKey) => {
    expect(listSchemaIssues(await restoreQueryData(queryKey), name)).toEqual(
      [],
    );
  },
);

it.each([
  ['DocumentPage', createKey('documents', 'list')],
  ['InvoicePage', createKey('invoices', 'list')],
] as const)(
  'migrates each %s of a cached list to the current schema',
  async (name, queryKey) => {
    const lists = await restoreQueryData<InfiniteData<unknown>>(queryKey);

    expect(
      listSchemaIssues(
        lists.flatMap(list => list.pages),
        name,
      ),
    ).toEqual([]);
  },
);

it('discards cached invoice details, whose warnings are incomplete', async () => {
  expect(await restoreQueryData(createKey('invoices', 'detail'))).toEqual([]);
});
