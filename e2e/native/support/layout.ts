import Yoga, {
  Align,
  Display,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout';
import { setText, textOf } from './text';

const config = Yoga.Config.create();
// As React Native sets it up.
config.setErrata(Errata.All);
config.setPointScaleFactor(3);

const pascal = (name: string) => name.replace(/(?:^|-)(\w)/g, (_, letter) => letter.toUpperCase());
const SETTERS: Record<string, (box, value) => void> = {};

const PLAIN =
  'width height minWidth minHeight maxWidth maxHeight flex flexGrow flexShrink flexBasis aspectRatio';
for (const name of PLAIN.split(' '))
  SETTERS[name] = (box, value) => box[`set${pascal(name)}`](value);

const CHOICES = {
  alignItems: Align,
  alignSelf: Align,
  alignContent: Align,
  justifyContent: Justify,
  flexDirection: FlexDirection,
  flexWrap: { ...Wrap, Nowrap: Wrap.NoWrap },
  display: Display,
  overflow: Overflow,
};
for (const [name, choices] of Object.entries(CHOICES))
  SETTERS[name] = (box, value) => box[`set${pascal(name)}`](choices[pascal(value)]);
SETTERS.position = (box, value) => box.setPositionType(PositionType[pascal(value)]);

for (const side of [
  '',
  'Top',
  'Right',
  'Bottom',
  'Left',
  'Start',
  'End',
  'Horizontal',
  'Vertical',
]) {
  const edge = Edge[side || 'All'];
  SETTERS[`margin${side}`] = (box, value) => box.setMargin(edge, value);
  SETTERS[`padding${side}`] = (box, value) => box.setPadding(edge, value);
  SETTERS[`border${side}Width`] = (box, value) => box.setBorder(edge, value);
  if (!/al$/.test(side))
    SETTERS[side.toLowerCase() || 'inset'] = (box, value) => box.setPosition(edge, value);
}
for (const [name, gutter] of Object.entries({ gap: 'All', rowGap: 'Row', columnGap: 'Column' }))
  SETTERS[name] = (box, value) => box.setGap(Gutter[gutter], value);

export const isInput = ({ name }) => /TextInput/.test(name);
export const isModal = ({ name }) => /ModalHostView/.test(name);
const isText = (node) => node.name === 'RCTText' || isInput(node);
const isLeaf = (node) => isText(node) || /^RNSVGSvgView/.test(node.name);

/** The sizes that native views give themselves. */
function ownSize(node, screen) {
  if (isModal(node)) return { width: screen.width, height: screen.height };
  if (/Switch$/.test(node.name)) return { width: 51, height: 31 };
  return node.name === 'RNDateTimePicker' ? { height: 330 } : {};
}

function wordsOf(node) {
  if (!isInput(node)) return [textOf(node), node.props] as const;
  const { text, placeholder, multiline } = node.props;
  const numberOfLines = multiline || node.name.includes('Multiline') ? 0 : 1;
  return [text || placeholder || ' ', { ...node.props, numberOfLines }] as const;
}

const shiftOf = ({ transform }, axis: string) =>
  (Array.isArray(transform) ? transform : []).reduce(
    (sum, step) => sum + (Number(step[axis]) || 0),
    0,
  );

/** Lays a tree of native nodes out with Yoga, into views that know their place on the screen. */
export function createLayout(screen) {
  let boxes = new Map();

  function boxFor(node, kept) {
    const entry = boxes.get(node.family) ?? { box: Yoga.Node.create(config), children: [] };
    kept.set(node.family, entry);
    const { box } = entry;
    const props = node.family.override ? { ...node.props, ...node.family.override } : node.props;
    if (
      entry.node?.props !== node.props ||
      entry.override !== node.family.override ||
      isModal(node)
    ) {
      const styled = Yoga.Node.create(config);
      for (const [name, value] of Object.entries({ ...props, ...ownSize(node, screen) }))
        if (value != null && Object.hasOwn(SETTERS, name)) SETTERS[name](styled, value);
      box.copyStyle(styled);
      styled.free();
    }
    if (isText(node) && entry.node !== node) {
      const [text, style] = wordsOf(node);
      box.setMeasureFunc((room) =>
        setText(text, style, screen.fontScale, Number.isNaN(room) ? Infinity : room),
      );
      box.markDirty();
    }
    const inner = isLeaf(node) ? [] : node.children.filter(({ name }) => name !== 'RCTRawText');
    const children = inner.map((child) => boxFor(child, kept));
    if (
      children.length !== entry.children.length ||
      children.some((child, at) => child !== entry.children[at])
    ) {
      for (const child of entry.children) box.removeChild(child.box);
      children.forEach((child, at) => box.insertChild(child.box, at));
    }
    return Object.assign(entry, { node, props, override: node.family.override, children });
  }

  function viewOf({ box, node, props, children }, parent, views) {
    const { left, top, width, height } = box.getComputedLayout();
    const scrolled = parent?.family.scrolled ?? { x: 0, y: 0 };
    const placed = parent && !isModal(node);
    const view = {
      ...node,
      props,
      parent,
      nodes: node.children,
      text: isText(node) ? wordsOf(node)[0] : undefined,
      frame: { x: left, y: top, width, height },
      x: placed ? parent.x + left - scrolled.x + shiftOf(props, 'translateX') : 0,
      y: placed ? parent.y + top - scrolled.y + shiftOf(props, 'translateY') : 0,
      width,
      height,
    };
    if (node.name === 'RCTText') {
      const padding = box.getComputedPadding(Edge.Left) + box.getComputedPadding(Edge.Right);
      view.setting = () => setText(view.text, props, screen.fontScale, width - padding);
    }
    views.set(node.family, view);
    view.children = children.map((child) => viewOf(child, view, views));
    return view;
  }

  function release(kept = new Map()) {
    for (const [family, { box }] of boxes) if (!kept.has(family)) box.free();
    boxes = kept;
  }

  return {
    release,
    place(root) {
      const kept = new Map();
      const entry = boxFor(root, kept);
      release(kept);
      entry.box.calculateLayout(screen.width, screen.height);
      const views = new Map();
      return { root: viewOf(entry, undefined, views), views };
    },
  };
}
