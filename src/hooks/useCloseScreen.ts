import { CommonActions, useRoute } from '@react-navigation/native';
import { useAppNavigation } from '../navigation/routes';

/** Closes this screen, if it is still open. After a wait, `goBack` could close another one. */
export function useCloseScreen(): () => void {
  const navigation = useAppNavigation();
  const { key } = useRoute();

  return () => {
    const stack = navigation.getState();
    if (stack.routes.some(route => route.key === key)) {
      navigation.dispatch({ ...CommonActions.goBack(), source: key, target: stack.key });
    }
  };
}
