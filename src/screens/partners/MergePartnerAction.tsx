import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useMergePartners,
  usePartners,
  type Partner,
} from '../../api/partners';
import { SenderSheet } from '../../components/documents/SenderSheet';
import { IconButton } from '../../components/ui/IconButton';
import type { SheetProps } from '../../components/ui/BottomSheet';
import { Footnote } from '../../components/ui/Footnote';
import { MutationSheet } from '../../components/ui/MutationSheet';
import { useDisclosure } from '../../hooks/useDisclosure';

interface MergePartnerActionProps {
  target: Partner;
}

/** Picks another partner and, after a confirmation, merges it into `target`. */
export function MergePartnerAction({ target }: MergePartnerActionProps) {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const [source, setSource] = useState<Partner | null>(null);
  const { data: partners = [] } = usePartners();
  const options = useMemo(
    () => partners.filter(partner => partner.id !== target.id),
    [partners, target.id],
  );

  return (
    <>
      {options.length > 0 && (
        <IconButton
          icon="git-merge-outline"
          label={t('partners.merge.action')}
          onPress={picker.open}
        />
      )}
      {picker.isOpen && (
        <SenderSheet
          onClose={picker.close}
          title={t('partners.merge.action')}
          options={options}
          selectedId={null}
          onSelect={setSource}
        >
          <Footnote
            icon="git-merge-outline"
            text={t('partners.merge.hint', { name: target.name })}
          />
        </SenderSheet>
      )}
      {source && (
        <MergeConfirmationSheet
          target={target}
          source={source}
          onClose={() => setSource(null)}
        />
      )}
    </>
  );
}

interface MergeConfirmationSheetProps extends SheetProps {
  target: Partner;
  source: Partner;
}

function MergeConfirmationSheet({
  target,
  source,
  onClose,
}: MergeConfirmationSheetProps) {
  const { t } = useTranslation();
  const mergePartners = useMergePartners(target.id, source.id);

  return (
    <MutationSheet
      onClose={onClose}
      icon="git-merge-outline"
      title={t('partners.merge.title')}
      body={t('partners.merge.body', {
        source: source.name,
        target: target.name,
      })}
      confirmLabel={t('partners.merge.confirm')}
      mutation={mergePartners}
      successMessage={t('partners.merge.done')}
    />
  );
}
