import type { DocumentDetail } from '../src/api/documents';
import { isInView, type DocumentView } from '../src/api/documentViews';
import type { Partner } from '../src/api/partners';
import type { Tag } from '../src/api/tags';
import { buildSearchHit } from './factories/documents';
import { createMockServer } from './mockServer';

interface AccountContent {
  documents?: DocumentDetail[];
  tags?: Tag[];
  partners?: Partner[];
}

/** Creates a mock server that answers every read of the postbox, archive and partner screens. */
export function createDocumentServer({
  documents = [],
  tags = [],
  partners = [],
}: AccountContent = {}) {
  const server = createMockServer();

  server.respond('get', '/documents', ({ query }) => ({
    items: documents.filter(document =>
      isInView(document, query.view as DocumentView),
    ),
    nextCursor: null,
  }));
  server.respond('get', '/documents/{document_id}', ({ path }) =>
    documents.find(({ id }) => path.endsWith(id))!,
  );
  server.respond('post', '/search', {
    items: documents.map(document => buildSearchHit(document)),
    nextCursor: null,
  });
  server.respond('get', '/tags', { items: tags });
  server.respond('get', '/partners', { items: partners });
  server.respond('get', '/partners/{partner_id}', ({ path }) =>
    partners.find(({ id }) => path.endsWith(id))!,
  );
  server.respond('get', '/recent-recipients', { items: [] });
  server.respond('get', '/tax-returns', { currentYear: 2026, items: [] });
  server.respond('get', '/senders', { items: [] });
  server.respond('get', '/recent-searches', { items: [] });
  server.respond('post', '/recent-searches');
  return server;
}
