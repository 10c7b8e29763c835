import {
  StackActions,
  type StackActionType,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackParamList } from '../navigation/types';

interface ScreenExit {
  closeScreen(): void;
  replaceScreen<Name extends keyof StackParamList>(
    name: Name,
    params: StackParamList[Name],
  ): void;
  /** Also closes the screens between the tabs and the calling one. */
  returnToTabs(): void;
}

/**
 * Leaves the calling screen after a request. `goBack` and `replace` act on the top
 * of the stack, which by then can be another screen, such as a tapped alarm.
 */
export function useScreenExit(): ScreenExit {
  const navigation = useNavigation<NativeStackNavigationProp<StackParamList>>();
  const routeKey = useRoute().key;

  function dispatchToRoute(action: StackActionType): void {
    const stack = navigation.getState();
    if (stack.routes.some(({ key }) => key === routeKey)) {
      navigation.dispatch({ ...action, source: routeKey, target: stack.key });
    }
  }

  return {
    closeScreen: () => dispatchToRoute(StackActions.pop()),
    replaceScreen: (name, params) =>
      dispatchToRoute(StackActions.replace(name, params)),
    returnToTabs: () =>
      dispatchToRoute(StackActions.pop(navigation.getState().routes.length)),
  };
}
