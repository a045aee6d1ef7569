import { useNavigation } from '@react-navigation/native';

/** Returns a function that goes back, unless the user left the screen while a request was pending. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();

  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
