import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  type PostalAddress,
  useRequestLetter,
  useVerifyAddress,
} from '../../api/addressVerification';
import { useProfile } from '../../api/profile';
import { CodeForm } from '../../components/forms/CodeForm';
import { FormIntro } from '../../components/forms/FormIntro';
import { FormPlaceholder } from '../../components/forms/FormPlaceholder';
import { IntroIcon } from '../../components/forms/IntroIcon';
import { AppBar } from '../../components/ui/AppBar';
import type { SheetProps } from '../../components/ui/BottomSheet';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { FormContent } from '../../components/ui/FormContent';
import { InlineAlert } from '../../components/ui/InlineAlert';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { MutationSheet } from '../../components/ui/MutationSheet';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { TextLink } from '../../components/ui/TextLink';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { RootScreenProps } from '../../navigation/types';
import { formatDate, formatDateTime } from '../../utils/dates';

export function AddressVerificationScreen({
  navigation,
}: RootScreenProps<'AddressVerification'>) {
  const { t } = useTranslation();
  const profileQuery = useProfile();

  return (
    <Screen>
      <AppBar variant="plain" />
      <QueryState query={profileQuery} placeholder={<FormPlaceholder />}>
        {({ addressVerified, letterSentAt, nextLetterAt, privateAddress }) => (
          <FormContent>
            {addressVerified && (
              <FormIntro
                mark={
                  <IntroIcon icon="shield-checkmark-outline" tone="success" />
                }
                title={t('accounts.verification.verifiedTitle')}
                subtitle={t('accounts.verification.verifiedSubtitle')}
              />
            )}
            {letterSentAt && (
              <LetterCodeEntry
                letterSentAt={letterSentAt}
                nextLetterAt={nextLetterAt}
              />
            )}
            {!letterSentAt && nextLetterAt && (
              <PostponedLetterIntro nextLetterAt={nextLetterAt} />
            )}
            {privateAddress ? (
              <AddressSection address={privateAddress} />
            ) : (
              <MissingAddressIntro />
            )}
            {addressVerified && (
              <Button label={t('common.done')} onPress={navigation.goBack} />
            )}
          </FormContent>
        )}
      </QueryState>
    </Screen>
  );
}

/** A household member who joined by invitation has no address yet. */
function MissingAddressIntro() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <FormIntro
        mark={<IntroIcon icon="home-outline" />}
        title={t('accounts.verification.title')}
        subtitle={t('business.household.address.reason')}
      />
      <Button
        label={t('business.household.address.action')}
        onPress={() =>
          navigation.navigate('AddPrivateAccount', { isForSharedPostbox: true })
        }
      />
    </>
  );
}

interface PostponedLetterIntroProps {
  nextLetterAt: string;
}

function PostponedLetterIntro({ nextLetterAt }: PostponedLetterIntroProps) {
  const { t } = useTranslation();

  return (
    <>
      <FormIntro
        mark={<IntroIcon icon="time-outline" />}
        title={t('accounts.verification.title')}
        subtitle={t('accounts.verification.postponedLetter', {
          date: formatDate(nextLetterAt),
        })}
      />
      <InlineAlert message={t('errors.codes.letter_limit_reached')} />
    </>
  );
}

interface LetterCodeEntryProps {
  letterSentAt: string;
  nextLetterAt: string | null;
}

function LetterCodeEntry({ letterSentAt, nextLetterAt }: LetterCodeEntryProps) {
  const { t } = useTranslation();
  const verification = useVerifyAddress();
  const letterSheet = useDisclosure();

  return (
    <>
      <FormIntro
        mark={<IntroIcon icon="home-outline" />}
        title={t('accounts.verification.title')}
        subtitle={t('accounts.verification.instruction')}
        emphasis={formatDate(letterSentAt)}
      />
      <CodeForm
        key={letterSentAt}
        onSubmit={code => verification.mutateAsync(code)}
      >
        {nextLetterAt ? (
          <AppText variant="label" color="tertiary" align="center">
            {t('accounts.verification.newLetter.availableFrom', {
              date: formatDateTime(nextLetterAt),
            })}
          </AppText>
        ) : (
          <TextLink
            label={t('accounts.verification.newLetter.action')}
            onPress={letterSheet.open}
          />
        )}
      </CodeForm>
      {letterSheet.isOpen && <NewLetterSheet onClose={letterSheet.close} />}
    </>
  );
}

function NewLetterSheet({ onClose }: SheetProps) {
  const { t } = useTranslation();
  const request = useRequestLetter();

  return (
    <MutationSheet
      onClose={onClose}
      tone="accent"
      icon="mail-outline"
      title={t('accounts.verification.newLetter.title')}
      body={t('accounts.verification.newLetter.body')}
      confirmLabel={t('accounts.verification.newLetter.confirm')}
      mutation={request}
      successMessage={t('accounts.verification.newLetter.sent')}
    />
  );
}

interface AddressSectionProps {
  address: PostalAddress;
}

function AddressSection({ address }: AddressSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section
      title={t('settings.data.privateAddress')}
      action={{
        label: t('accounts.changeAddress.action'),
        onPress: () => navigation.navigate('ChangeAddress', { address }),
      }}
    >
      <ListGroup>
        <ListRow
          icon="location-outline"
          title={address.street}
          subtitle={`${address.postcode} ${address.town}`}
        />
      </ListGroup>
    </Section>
  );
}
