import { useNavigationState, useRoute } from '@react-navigation/native';

/** True while the calling screen has been removed from the navigation state but is still mounted. */
export function useIsClosing(): boolean {
  const route = useRoute();
  return useNavigationState(({ routes }) => routes.every(({ key }) => key !== route.key));
}
