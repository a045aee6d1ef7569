import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentSummary } from '../../../api/documents';
import { useTags, type TagReference } from '../../../api/tags';
import type { TaxReturn } from '../../../api/taxReturns';
import { containsTag } from '../../../components/documents/documentChanges';
import { parseTaxYear } from '../../../components/documents/taxTags';
import { useOpenDocument } from '../../../components/documents/useOpenDocument';
import { Button } from '../../../components/ui/Button';
import { Footnote } from '../../../components/ui/Footnote';
import { InlineAlert } from '../../../components/ui/InlineAlert';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { Section } from '../../../components/ui/Section';
import { StateMessage } from '../../../components/ui/StateMessage';
import type { RefreshHandler } from '../../../components/ui/useRefreshControl';
import { useHasPermission } from '../../../hooks/useHasPermission';
import { AddDocumentsSheet } from './AddDocumentsSheet';
import { MissingCertificates } from './MissingCertificates';
import { TaxDocumentRow } from './TaxDocumentRow';

interface TaxReturnContentProps {
  year: number;
  taxReturn: TaxReturn;
  onRefresh: RefreshHandler;
}

export function TaxReturnContent({
  year,
  taxReturn: { documents, missingCertificates },
  onRefresh,
}: TaxReturnContentProps) {
  const { t } = useTranslation();
  const canChange = useHasPermission('change_content');
  const [addSheet, setAddSheet] = useState<{ tag?: TagReference } | null>(null);
  const openAddSheet = () => setAddSheet({});
  const certificates = documents.filter(isCertificate);
  const addedDocuments = documents.filter(item => !isCertificate(item));
  const hintProps = { year, certificates: missingCertificates };

  return (
    <ScrollContent onRefresh={onRefresh}>
      {canChange && (
        <TaggedDocumentsOffer
          year={year}
          documents={documents}
          onReview={tag => setAddSheet({ tag })}
        />
      )}
      {certificates.length > 0 && (
        <Section
          title={t('taxReturn.certificates', { total: certificates.length })}
        >
          <DocumentGroup documents={certificates} />
        </Section>
      )}
      <MissingCertificates {...hintProps} isDismissed={false} />
      {documents.length === 0 && missingCertificates.length === 0 ? (
        <StateMessage
          badge={{ icon: 'calculator-outline', tone: 'accent' }}
          title={t('taxReturn.empty.title', { year })}
          body={t('taxReturn.empty.body')}
        >
          {canChange && (
            <Button
              variant="tinted"
              label={t('taxReturn.add.title')}
              onPress={openAddSheet}
            />
          )}
        </StateMessage>
      ) : (
        <Section
          title={t('taxReturn.added', { total: addedDocuments.length })}
          action={
            canChange
              ? { label: t('taxReturn.add.action'), onPress: openAddSheet }
              : undefined
          }
        >
          {addedDocuments.length > 0 ? (
            <DocumentGroup documents={addedDocuments} />
          ) : (
            <Footnote text={t('taxReturn.addedHint')} />
          )}
        </Section>
      )}
      <MissingCertificates {...hintProps} isDismissed />
      {addSheet && (
        <AddDocumentsSheet
          onClose={() => setAddSheet(null)}
          year={year}
          tag={addSheet.tag}
        />
      )}
    </ScrollContent>
  );
}

function isCertificate(document: DocumentSummary): boolean {
  return document.category === 'certificate';
}

interface DocumentGroupProps {
  documents: DocumentSummary[];
}

function DocumentGroup({ documents }: DocumentGroupProps) {
  const openDocument = useOpenDocument();

  return (
    <ListGroup>
      {documents.map(document => (
        <TaxDocumentRow
          key={document.id}
          document={document}
          onPress={() => openDocument(document.id)}
        />
      ))}
    </ListGroup>
  );
}

interface TaggedDocumentsOfferProps extends DocumentGroupProps {
  year: number;
  onReview: (tag: TagReference) => void;
}

/** Offers to add the documents with a tag such as "Tax 2025" that are not among `documents`. */
function TaggedDocumentsOffer({
  year,
  documents,
  onReview,
}: TaggedDocumentsOfferProps) {
  const { t } = useTranslation();
  const { data: tags = [] } = useTags();

  return tags
    .filter(tag => parseTaxYear(tag.name) === year)
    .map(tag => {
      const included = documents.filter(item => containsTag(item.tags, tag));
      const count = tag.documentCount - included.length;
      return (
        count > 0 && (
          <InlineAlert
            key={tag.id}
            icon="pricetag"
            message={t('taxReturn.tagged', { count, name: tag.name })}
            action={{
              label: t('taxReturn.reviewTagged'),
              onPress: () => onReview(tag),
            }}
          />
        )
      );
    });
}
