import { useNavigation } from '@react-navigation/native';

/** Leaves this screen. A second tap, as it slides away, leaves no other. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
