import { useToast } from '../context/ToastContext';

/** Returns the success handler of a sheet's action: it calls `closeSheet` and shows `message`. */
export function useSheetCompletion(
  closeSheet: () => void,
  message: string,
): () => void {
  const { showToast } = useToast();

  return () => {
    closeSheet();
    showToast(message);
  };
}
