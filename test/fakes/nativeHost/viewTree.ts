import { EventEmitter, once } from 'node:events';

import type { TMembers } from './stubs';

export const WINDOW_FRAME = { x: 0, y: 0, width: 390, height: 844 };

const VIEW_TIMEOUT_MS = 30_000;

const EVENT_PRIORITIES = {
  unstable_DefaultEventPriority: 0,
  unstable_DiscreteEventPriority: 1,
  unstable_ContinuousEventPriority: 2,
  unstable_IdleEventPriority: 3
};

export interface IView {
  tag: number;
  props: TMembers;
  instanceHandle: unknown;
  children: IView[];
  /** Makes worklets treat the view as a native object, which they do not copy. */
  REANIMATED_MAGIC_KEY: true;
}

type TViewMatcher = (props: TMembers) => boolean;
type TEventHandler = (instanceHandle: unknown, eventName: string, event: object) => void;

export interface IViewTree {
  /** The members of `nativeFabricUIManager`. */
  uiManager: TMembers;
  findViews(isMatch: TViewMatcher): IView[];
  /** Resolves with the first commit that has a matching view. */
  waitForView(isMatch: TViewMatcher): Promise<IView>;
  sendInputEvent(view: IView, eventName: string, event: object): void;
}

/** Keeps the views that React commits. Nothing is laid out: each view reports the window's frame. */
export function createViewTree(): IViewTree {
  const events = new EventEmitter();
  const unmeasuredViews: IView[] = [];
  let rootViews: IView[] = [];
  let handleEvent: TEventHandler;
  let eventPriority = EVENT_PRIORITIES.unstable_DefaultEventPriority;

  function createNode(
    tag: number,
    _viewName: string,
    _rootTag: number,
    props: TMembers | null,
    instanceHandle: unknown
  ): IView {
    const view: IView = {
      tag,
      props: props ?? {},
      instanceHandle,
      children: [],
      REANIMATED_MAGIC_KEY: true
    };
    if (view.props.onLayout) unmeasuredViews.push(view);
    return view;
  }

  function cloneWithProps(view: IView, props: TMembers): IView {
    return { ...view, props: { ...view.props, ...props } };
  }

  function findViews(isMatch: TViewMatcher): IView[] {
    const views = [...rootViews];
    for (const view of views) views.push(...view.children);
    return views.filter(({ props }) => isMatch(props));
  }

  function reportLayouts(): void {
    for (const { instanceHandle } of unmeasuredViews.splice(0))
      handleEvent(instanceHandle, 'topLayout', { layout: WINDOW_FRAME });
  }

  return {
    uiManager: {
      ...EVENT_PRIORITIES,
      unstable_getCurrentEventPriority: () => eventPriority,
      registerEventHandler: (handler: TEventHandler) => (handleEvent = handler),
      createNode,
      cloneNodeWithNewProps: cloneWithProps,
      cloneNodeWithNewChildren: (view: IView) => ({ ...view, children: [] }),
      cloneNodeWithNewChildrenAndProps: (view: IView, props: TMembers) =>
        cloneWithProps({ ...view, children: [] }, props),
      createChildSet: () => [],
      appendChild: (parent: IView, child: IView) => parent.children.push(child),
      appendChildToSet: (views: IView[], child: IView) => views.push(child),
      completeRoot(_rootTag: number, views: IView[]): void {
        rootViews = views;
        events.emit('commit');
        setImmediate(reportLayouts);
      }
    },
    findViews,
    async waitForView(isMatch) {
      const signal = AbortSignal.timeout(VIEW_TIMEOUT_MS);
      while (findViews(isMatch).length === 0) await once(events, 'commit', { signal });
      return findViews(isMatch)[0];
    },
    sendInputEvent(view, eventName, event) {
      eventPriority = EVENT_PRIORITIES.unstable_DiscreteEventPriority;
      handleEvent(view.instanceHandle, eventName, { target: view.tag, ...event });
      eventPriority = EVENT_PRIORITIES.unstable_DefaultEventPriority;
    }
  };
}
