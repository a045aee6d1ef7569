import { useTranslation } from 'react-i18next';

import type { SheetProps } from '../../../components/ui/BottomSheet';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { ListGroup } from '../../../components/ui/ListGroup';
import { PropertyRow } from '../../../components/ui/PropertyRow';
import { useServices } from '../../../context/ServicesContext';
import { useSheetFailure } from '../../../hooks/useSheetFailure';
import type { WebLink } from '../../../utils/webLinks';

interface OpenLinkSheetProps extends SheetProps {
  link: WebLink;
}

/** Names the host of `link`, which its text can conceal, before the browser opens it. */
export function OpenLinkSheet({ link, onClose }: OpenLinkSheetProps) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { error, reportFailure, closeSheet } = useSheetFailure(onClose);

  function openLink() {
    links
      .openInBrowser(link.url)
      .then(closeSheet, failure =>
        reportFailure(failure, t('postbox.mail.link.failed')),
      );
  }

  return (
    <ConfirmSheet
      tone="accent"
      icon="open-outline"
      title={t('postbox.mail.link.title')}
      body={t('postbox.mail.link.body')}
      confirmLabel={t('postbox.mail.link.confirm')}
      error={error}
      onConfirm={openLink}
      onClose={closeSheet}
    >
      <ListGroup>
        <PropertyRow
          label={t('postbox.mail.link.host')}
          value={link.host}
          layout="stacked"
        />
      </ListGroup>
    </ConfirmSheet>
  );
}
