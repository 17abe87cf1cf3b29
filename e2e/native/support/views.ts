import { isInput, isModal } from './layout';
import { textOf } from './text';

const CONTROL_ROLES = /^(button|link|checkbox|radio|tab|switch|slider|adjustable|menuitem)$/;

function isDrawn(view) {
  const { name, props, parent } = view;
  if (props.display === 'none' || name === 'RNSScreenStackHeaderConfig') return false;
  if (name !== 'RNSScreen') return true;
  return parent.name === 'RNSScreenStack'
    ? parent.children.at(-1) === view
    : props.activityState !== 0;
}

const isSpoken = ({ props }) =>
  !props.accessibilityElementsHidden && props.importantForAccessibility !== 'no-hide-descendants';

const walk = (view, enters) =>
  enters(view) ? [view, ...view.children.flatMap((child) => walk(child, enters))] : [];

/** Every view of the screens on top, whether or not it is scrolled into sight. */
export const drawnViews = (root) => walk(root, isDrawn);

/** What a screen reader can reach. */
export const spokenViews = (root) =>
  walk(drawnViews(root).findLast(isModal) ?? root, (view) => isDrawn(view) && isSpoken(view));

export const ancestorsOf = (view) =>
  view.parent ? [view.parent, ...ancestorsOf(view.parent)] : [];

export const isControl = (view) =>
  isInput(view) || CONTROL_ROLES.test(view.props.role ?? view.props.accessibilityRole);

export const isScroller = ({ name }) => /ScrollView$/.test(name);

export const nameOf = (view): string =>
  view.props.accessibilityLabel || view.text || view.children.map(nameOf).filter(Boolean).join(' ');

export const strayText = (view) =>
  view.text === undefined ? view.nodes.filter(({ name }) => name === 'RCTRawText').map(textOf) : [];

/** Whether all of a view lies inside every scroll view around it, and above `foot`. */
export const isInSight = (view, foot: number) =>
  view.y + view.height <= foot + 1 &&
  ancestorsOf(view)
    .filter(isScroller)
    .every(({ y, height }) => view.y >= y - 1 && view.y + view.height <= y + height + 1);
