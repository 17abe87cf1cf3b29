import type { PanelControl } from './panel';
import { Starters } from './Starters';
import { Suggestions } from './Suggestions';

export const FieldPanel = ({ text, ...panel }: PanelControl & { text: string }) =>
  text ? <Suggestions text={text} {...panel} /> : <Starters {...panel} />;
