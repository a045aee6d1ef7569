import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a referentially stable function that opens Document Detail. */
export function useOpenDocument(): (documentId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    documentId => navigation.navigate('DocumentDetail', { documentId }),
    [navigation],
  );
}
