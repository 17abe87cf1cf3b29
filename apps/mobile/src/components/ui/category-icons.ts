import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Brush from 'lucide-react-native/icons/brush';
import Camera from 'lucide-react-native/icons/camera';
import Drama from 'lucide-react-native/icons/drama';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Gem from 'lucide-react-native/icons/gem';
import Guitar from 'lucide-react-native/icons/guitar';
import Laugh from 'lucide-react-native/icons/laugh';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import PenLine from 'lucide-react-native/icons/pen-line';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Scissors from 'lucide-react-native/icons/scissors';
import Shirt from 'lucide-react-native/icons/shirt';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Star from 'lucide-react-native/icons/star';
import Tv from 'lucide-react-native/icons/tv';
import Video from 'lucide-react-native/icons/video';

const ICONS = new Map<string, LucideIcon>([
  ['actor', Drama],
  ['model', Gem],
  ['singer', MicVocal],
  ['musician', Guitar],
  ['dancer', PersonStanding],
  ['photographer', Camera],
  ['voice-artist', AudioLines],
  ['anchor', Tv],
  ['comedian', Laugh],
  ['influencer', Smartphone],
  ['writer', PenLine],
  ['director', Megaphone],
  ['cinematographer', Video],
  ['editor', Scissors],
  ['choreographer', Footprints],
  ['makeup-artist', Brush],
  ['stylist', Shirt],
  ['stunt-performer', Flame],
]);

/** A category that an operator has added gets a star. */
export const categoryIcon = (id: string) => ICONS.get(id) ?? Star;
