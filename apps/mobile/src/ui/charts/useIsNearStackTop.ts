import { useNavigationState, useRoute } from '@react-navigation/native';

/** True for the top screen and the one below it, which is visible during a transition or a back swipe. */
export function useIsNearStackTop(): boolean {
  const { key } = useRoute();
  return useNavigationState(({ routes }) => routes.slice(-2).some((route) => route.key === key));
}
