import OutputRouteModule, {
  type ActiveRoute,
} from '../../../modules/ampdeck-audio/src/OutputRouteModule';
import { createEmitter } from '../emitter';
import type { Unsubscribe } from '../subscription';

export interface RouteTracker {
  /**
   * Returns the route that listeners were last told of, which can lag behind the native one.
   * Parameters carry its revision, so those computed for a previous route are rejected natively.
   */
  getRoute(): ActiveRoute;
  onRoute(listener: (route: ActiveRoute) => void): Unsubscribe;
}

export function createRouteTracker(): RouteTracker {
  const { emit, subscribe } = createEmitter<ActiveRoute>();
  let route: ActiveRoute;
  OutputRouteModule.addListener('onRouteChange', (newRoute) => {
    route = newRoute;
    emit(route);
  });
  // Reading after subscribing leaves no gap in which a change is missed.
  route = OutputRouteModule.getRoute();
  return { getRoute: () => route, onRoute: subscribe };
}
