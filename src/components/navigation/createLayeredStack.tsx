import {
  createNavigatorFactory,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  StackRouter,
  type StackRouterOptions,
  useLocale,
  useNavigationBuilder
} from '@react-navigation/native';
import {
  type createStackNavigator,
  type StackNavigationEventMap,
  type StackNavigationOptions,
  type StackNavigatorProps,
  StackView
} from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { ERoute } from '@/lib/enums/ERoute';

import { type ILayer, Layers } from './parts/Layers';

function LayeredStack(props: StackNavigatorProps): ReactElement {
  const { direction } = useLocale();
  const { state, describe, descriptors, navigation, render } = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    StackNavigationOptions,
    StackNavigationEventMap
  >(StackRouter, props);

  const firstCardIndex = state.routes[1]?.name === ERoute.ITEM_EDITOR ? 2 : 1;
  const cardRoutes = state.routes.slice(firstCardIndex);
  const layers = state.routes
    .slice(0, firstCardIndex)
    .map(({ key }): ILayer => ({ key, content: descriptors[key].render() }));

  if (cardRoutes.length > 0) {
    layers.push({
      key: cardRoutes[0].key,
      content: (
        <StackView
          state={{ ...state, routes: cardRoutes, index: cardRoutes.length - 1 }}
          describe={describe}
          descriptors={descriptors}
          direction={direction}
          navigation={navigation}
        />
      )
    });
  }
  return render(<Layers layers={layers} />);
}

/**
 * A stack navigator that renders the dial, and an item sheet directly above it, without cards. The
 * start and the everyday actions then skip the stack's modules, views and transitions.
 */
export const createLayeredStack: typeof createStackNavigator = createNavigatorFactory(LayeredStack);
