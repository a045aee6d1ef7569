import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ui/ActionBar';
import { Button } from '../../components/ui/Button';
import { useDisclosure } from '../../hooks/useDisclosure';
import { InviteSheet } from './InviteSheet';

interface InviteBarProps {
  disabled?: boolean;
}

export function InviteBar({ disabled }: InviteBarProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  return (
    <>
      <ActionBar>
        <Button
          label={t('business.invite.title')}
          icon="person-add-outline"
          disabled={disabled}
          onPress={sheet.open}
        />
      </ActionBar>
      {sheet.isOpen && <InviteSheet onClose={sheet.close} />}
    </>
  );
}
