import { useNavigation } from '@react-navigation/native';

import type { Invoice } from '../../../api/invoices';

/** Returns a function that shows the invoice's pages, or null if its document has been purged. */
export function useOpenOriginal({ documentId }: Invoice): (() => void) | null {
  const navigation = useNavigation();
  return documentId === null
    ? null
    : () => navigation.navigate('DocumentViewer', { documentId });
}
