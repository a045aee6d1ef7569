import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { FieldRow } from '../ui/FieldRow';

export function AddDocumentButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FieldRow>
      <Button
        icon="scan-outline"
        label={t('scan.title')}
        onPress={() => navigation.navigate('Scan')}
      />
      <Button
        variant="outlined"
        icon="cloud-upload-outline"
        label={t('scan.upload.title')}
        onPress={() => navigation.navigate('Upload', { picker: 'files' })}
      />
    </FieldRow>
  );
}
