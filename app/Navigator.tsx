import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef
} from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { useAtomValue, useSetAtom } from 'jotai';
import type { ComponentType, ReactElement } from 'react';

import { isSheetOpenAtom } from '@/atoms/focus';
import { isMotionReducedAtom } from '@/atoms/motion';
import { useNavigationRequests } from '@/hooks/useNavigationRequests';
import { FADE_DURATION_MS } from '@/lib/constants/layout';
import { ERoute } from '@/lib/enums/ERoute';
import type { IScreenProps, TRouteParams, TSheetRoute } from '@/lib/types/routes';

import { DialScreen } from './(screens)/DialScreen';
import { useDeferredModule } from './useDeferredModule';

const Stack = createStackNavigator<TRouteParams>();

const SHEET_ROUTES = Object.values(ERoute).filter((route) => route !== ERoute.DIAL);
const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: 'transparent' }
};
const FADE = { animation: 'timing', config: { duration: FADE_DURATION_MS } } as const;

const SHEET_OPTIONS: StackNavigationOptions = {
  presentation: 'transparentModal',
  gestureEnabled: false,
  cardOverlayEnabled: false,
  transitionSpec: { open: FADE, close: FADE },
  cardStyleInterpolator: ({ current }) => ({ cardStyle: { opacity: current.progress } })
};

function DeferredSheet<TRoute extends TSheetRoute>({
  route
}: IScreenProps<TRoute>): ReactElement | null {
  const Sheet = useDeferredModule()?.SHEETS[route.name] as
    ComponentType<IScreenProps<TRoute>> | undefined;
  return Sheet ? <Sheet route={route} /> : null;
}

function Overlays(): ReactElement | null {
  const deferredModule = useDeferredModule();
  if (!deferredModule) return null;
  return (
    <>
      <deferredModule.ShareCapture />
      <deferredModule.Toasts />
    </>
  );
}

export function Navigator(): ReactElement {
  const navigationRef = useNavigationContainerRef<TRouteParams>();
  const isMotionReduced = useAtomValue(isMotionReducedAtom);
  const setIsSheetOpen = useSetAtom(isSheetOpenAtom);

  useNavigationRequests(navigationRef);

  return (
    <>
      <NavigationContainer
        ref={navigationRef}
        theme={NAVIGATION_THEME}
        documentTitle={{ enabled: false }}
        onStateChange={(state) => setIsSheetOpen(state?.index !== 0)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
          <Stack.Screen name={ERoute.DIAL} component={DialScreen} />
          <Stack.Group
            screenOptions={{ ...SHEET_OPTIONS, animation: isMotionReduced ? 'none' : 'fade' }}
          >
            {SHEET_ROUTES.map((route) => (
              <Stack.Screen key={route} name={route} component={DeferredSheet} />
            ))}
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
      <Overlays />
    </>
  );
}
