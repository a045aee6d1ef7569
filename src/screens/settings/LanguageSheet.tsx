import { useTranslation } from 'react-i18next';
import { useUpdateProfile } from '../../api/profile';
import { BottomSheet, type SheetProps } from '../../components/ui/BottomSheet';
import { ListGroup } from '../../components/ui/ListGroup';
import { RadioRow } from '../../components/ui/RadioRow';
import { useToast } from '../../context/ToastContext';
import { useLanguage } from '../../hooks/useLanguage';
import { type Language, LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { useAppDispatch } from '../../store/hooks';
import { languageSelected } from '../../store/preferencesSlice';

export function LanguageSheet({ onClose }: SheetProps) {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const dispatch = useAppDispatch();
  const currentLanguage = useLanguage();
  const profileUpdate = useUpdateProfile();

  // The app switches at once, also offline. The server needs the language for e-mails and letters.
  function changeLanguage(language: Language) {
    onClose();
    dispatch(languageSelected(language));
    profileUpdate
      .mutateAsync({ language })
      .catch(() =>
        showErrorToast(t('settings.language.notSaved', { lng: language })),
      );
  }

  return (
    <BottomSheet
      onClose={onClose}
      title={t('settings.language.title')}
      subtitle={t('settings.language.subtitle')}
    >
      <ListGroup role="radiogroup">
        {LANGUAGES.map(language => (
          <RadioRow
            key={language}
            title={LANGUAGE_NAMES[language]}
            isSelected={language === currentLanguage}
            onPress={() => changeLanguage(language)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
