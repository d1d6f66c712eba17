import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef
} from '@react-navigation/native';
import type { StackNavigationOptions } from '@react-navigation/stack';
import { useAtomValue } from 'jotai';
import type { ComponentType, ReactElement } from 'react';

import { isMotionReducedAtom } from '@/atoms/motion';
import { createLayeredStack } from '@/components/navigation/createLayeredStack';
import { useNavigationRequests } from '@/hooks/useNavigationRequests';
import { FADE_DURATION_MS } from '@/lib/constants/layout';
import { ERoute } from '@/lib/enums/ERoute';
import type { TRouteParams } from '@/lib/types/routes';

import { DialScreen } from './(screens)/DialScreen';
import { SHEET_LOADERS } from './sheets';

const Stack = createLayeredStack<TRouteParams>();

const SHEET_ROUTES = Object.values(ERoute).filter((route) => route !== ERoute.DIAL);
const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: 'transparent' }
};

// SheetFrame animates itself, so the transition only keeps a closing sheet mounted. Its easing jumps
// to the end, because the stack blocks touches on the screen below until the progress reaches 0.
const SHEET_OPTIONS: StackNavigationOptions = {
  presentation: 'transparentModal',
  gestureEnabled: false,
  cardOverlayEnabled: false,
  transitionSpec: {
    open: { animation: 'timing', config: { duration: 0 } },
    close: { animation: 'timing', config: { duration: FADE_DURATION_MS, easing: () => 1 } }
  },
  cardStyleInterpolator: () => ({})
};

export function Navigator(): ReactElement {
  const navigationRef = useNavigationContainerRef<TRouteParams>();
  const isMotionReduced = useAtomValue(isMotionReducedAtom);

  useNavigationRequests(navigationRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
        <Stack.Screen name={ERoute.DIAL} component={DialScreen} />
        <Stack.Group
          screenOptions={{ ...SHEET_OPTIONS, animation: isMotionReduced ? 'none' : 'fade' }}
        >
          {SHEET_ROUTES.map((route) => (
            <Stack.Screen
              key={route}
              name={route}
              getComponent={SHEET_LOADERS[route] as () => ComponentType}
            />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
