import { ancestorsOf, drawnViews, isControl, isScroller, nameOf, strayText } from './views';

const SLACK = 1;

const scrollsSideways = ({ name, props }) =>
  name === 'AndroidHorizontalScrollView' || (isScroller({ name }) && props.flexDirection === 'row');

const describe = (view) => `${view.name} "${nameOf(view).slice(0, 60)}"`;

function isTooWide(view, screenWidth: number) {
  const sticksOut = view.x < -SLACK || view.x + view.width > screenWidth + SLACK;
  const ancestors = ancestorsOf(view);
  // A decoration may be cropped on purpose. Words and controls may not.
  const isCropped =
    !nameOf(view) && ancestors.some(({ props }) => props.overflow === 'hidden' && !props.flex);
  return sticksOut && view.width > 0 && !ancestors.some(scrollsSideways) && !isCropped;
}

/** Whether text runs out of a box around it, up to the nearest one that scrolls. */
function spills(text) {
  const ancestors = ancestorsOf(text);
  const bounds = ancestors.slice(0, Math.max(0, ancestors.findIndex(isScroller)) || undefined);
  const control = bounds.find(isControl);
  return (
    text.setting().height > text.height + SLACK ||
    (control !== undefined &&
      (text.y < control.y - SLACK ||
        text.y + text.height > control.y + control.height + SLACK ||
        text.setting().width > control.width + SLACK))
  );
}

/**
 * What is wrong with the screen. `isLabel` tells the app's own words, which must show whole, from
 * those of a record, which may end in an ellipsis.
 */
export function faultsOf(root, isLabel: (text: string) => boolean) {
  const views = drawnViews(root);
  const tooWide = new Set(views.filter((view) => isTooWide(view, root.width)));
  return views.flatMap((view) => {
    const faults = strayText(view).map(
      (text) => `text outside a Text: "${text}" in ${describe(view)}`,
    );
    if (isControl(view) && (view.width < 1 || view.height < 1))
      faults.push(`control with no size: ${describe(view)}`);
    if (tooWide.has(view) && !tooWide.has(view.parent))
      faults.push(
        `wider than the screen: ${describe(view)} spans ${Math.round(view.x)} to ${Math.round(view.x + view.width)}`,
      );
    if (view.setting && view.text.trim()) {
      const { cut, breaksWord } = view.setting();
      if (spills(view) || ((cut || breaksWord) && isLabel(view.text)))
        faults.push(
          `clipped label: "${view.text.slice(0, 60)}" in ${Math.round(view.width)}×${Math.round(view.height)}`,
        );
    }
    return faults;
  });
}
