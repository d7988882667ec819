// One import per icon: the package's index would add over 2 MB of bytecode.
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import Copy from 'lucide-react-native/icons/copy';
import Crosshair from 'lucide-react-native/icons/crosshair';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import Info from 'lucide-react-native/icons/info';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Pencil from 'lucide-react-native/icons/pencil';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {textScale} from '../theme';

const ICONS = {
  add: Plus,
  back: ArrowLeft,
  calculate: Crosshair,
  collapse: ChevronUp,
  corrected: Wrench,
  delete: Trash,
  draft: PencilLine,
  duplicate: Copy,
  edit: Pencil,
  expand: ChevronDown,
  fail: CircleX,
  info: Info,
  instruments: Gauge,
  libraries: LibraryBig,
  next: ChevronRight,
  notChecked: CircleMinus,
  pass: CircleCheck,
  previous: ChevronLeft,
  question: CircleQuestionMark,
  reports: FileText,
  search: Search,
  share: Share2,
  undo: Undo2,
  warning: TriangleAlert,
};

export type IconName = keyof typeof ICONS;

type Props = {name: IconName; colour: string; size?: number};

const GROWTH = Math.min(textScale, 1.4);

/** Decoration only: the words beside it carry the meaning. */
export const Icon = memo(function Icon({name, colour, size = 22}: Props): ReactElement {
  const Shape = ICONS[name];
  return (
    <View aria-hidden>
      <Shape color={colour} size={size * GROWTH} />
    </View>
  );
});
