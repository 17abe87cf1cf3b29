import { createLayout } from './layout';

const [DEFAULT_PRIORITY, DISCRETE_PRIORITY] = [0, 1];
const DISCRETE = /^top(Touch|Change|Focus|Blur|Submit)/;
const ROOT = { name: 'Root', family: { tag: 1 }, props: {} };

/** Stands in for Fabric: it keeps the tree that React commits, lays it out, and sends it events. */
export function createRenderer(screen, clock) {
  const layout = createLayout(screen);
  const commands = [];
  let tree = { ...ROOT, children: [] };
  let placed;
  let dispatch;
  let priority = DEFAULT_PRIORITY;
  let reporting;

  const current = () => (placed ??= layout.place(tree));
  const viewOf = (node) => current().views.get(node?.family);

  function send({ family }, type: string, payload = {}) {
    priority = DISCRETE.test(type) ? DISCRETE_PRIORITY : DEFAULT_PRIORITY;
    clock.guarded(dispatch, family.handle, type, { target: family.tag, ...payload });
    priority = DEFAULT_PRIORITY;
  }

  /** Tells each view what a phone would after a layout, once for each change. */
  function report() {
    reporting = undefined;
    for (const view of [...current().views.values()]) {
      const { family, frame, props, name } = view;
      const state = JSON.stringify(frame);
      const wantsInsets = name === 'RNCSafeAreaProvider';
      if (!(props.onLayout || wantsInsets) || family.reported === state) continue;
      family.reported = state;
      if (wantsInsets) send(view, 'topInsetsChange', { insets: screen.insets, frame });
      else send(view, 'topLayout', { layout: frame });
    }
  }

  function invalidate() {
    placed = undefined;
    reporting ??= clock.globals.setTimeout(report);
  }

  function scroll(view, x: number, y: number) {
    const [content] = view.children;
    const within = (to, most) => Math.max(0, Math.min(to, most));
    const contentOffset = {
      x: within(x, content.width - view.width),
      y: within(y, content.height - view.height),
    };
    view.family.scrolled = contentOffset;
    invalidate();
    send(view, 'topScroll', {
      contentOffset,
      contentSize: content.frame,
      layoutMeasurement: view.frame,
    });
  }

  function obey(node, command: string, args) {
    const view = viewOf(node);
    if (!view) return;
    if (command === 'focus') send(view, 'topFocus');
    if (command === 'blur') send(view, 'topBlur');
    if (command === 'scrollTo') scroll(view, args[0], args[1]);
  }

  const clone = (node, props, children = node.children) => ({
    ...node,
    props: props ? { ...node.props, ...props } : node.props,
    children: [...children],
  });
  const measuring = (answer) => (node, callback) =>
    viewOf(node) && callback(...answer(viewOf(node)));
  const byTag = (tag) => [...current().views.values()].find(({ family }) => family.tag === tag);

  const uiManager = {
    createNode: (tag, name, _root, props, handle) => ({
      name,
      family: { tag, handle },
      props: props ?? {},
      children: [],
    }),
    cloneNodeWithNewProps: (node, props) => clone(node, props),
    cloneNodeWithNewChildren: (node, children = []) => clone(node, null, children),
    cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, props, []),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot(_root, children) {
      tree = { ...ROOT, children };
      invalidate();
    },
    registerEventHandler: (handler) => (dispatch = handler),
    unstable_DefaultEventPriority: DEFAULT_PRIORITY,
    unstable_DiscreteEventPriority: DISCRETE_PRIORITY,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
    unstable_getCurrentEventPriority: () => priority,
    dispatchCommand(node, command, args) {
      commands.push({ tag: node.family.tag, command, args });
      clock.globals.setTimeout(() => obey(node, command, args));
    },
    setNativeProps({ family }, props) {
      // Reanimated's JavaScript path hands over some animations whole.
      const ends = Object.entries(props).map(([name, value]) => [name, value?.toValue ?? value]);
      family.override = { ...family.override, ...Object.fromEntries(ends) };
      invalidate();
    },
    measure: measuring(({ frame, width, height, x, y }) => [frame.x, frame.y, width, height, x, y]),
    measureInWindow: measuring(({ x, y, width, height }) => [x, y, width, height]),
    measureLayout(node, ancestor, onFail, onSuccess) {
      let [view, x, y] = [viewOf(node), 0, 0];
      const { width, height } = view ?? {};
      for (; view && view.family !== ancestor.family; view = view.parent)
        [x, y] = [x + view.frame.x, y + view.frame.y];
      return view ? onSuccess(x, y, width, height) : onFail();
    },
    getBoundingClientRect(node) {
      const { x = 0, y = 0, width = 0, height = 0 } = viewOf(node) ?? {};
      return [x, y, width, height];
    },
    findShadowNodeByTag_DEPRECATED: byTag,
    setIsJSResponder() {},
    sendAccessibilityEvent() {},
    configureNextLayoutAnimation() {},
  };

  return {
    uiManager,
    dom: {
      ...uiManager,
      linkRootNode: () => tree,
      isConnected: (node) => Boolean(viewOf(node)),
      getParentNode: (node) => viewOf(node)?.parent?.family.handle,
      getChildNodes: (node) => viewOf(node)?.children.map(({ family }) => family.handle) ?? [],
    },
    root: () => current().root,
    release: layout.release,
    commands,
    invalidate,
    scroll,
    send,
  };
}
