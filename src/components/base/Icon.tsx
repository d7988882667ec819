// One import per icon: the package's index would add over 2 MB of bytecode.
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Gauge from 'lucide-react-native/icons/gauge';
import Info from 'lucide-react-native/icons/info';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Pause from 'lucide-react-native/icons/pause';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Ruler from 'lucide-react-native/icons/ruler';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import Square from 'lucide-react-native/icons/square';
import Table from 'lucide-react-native/icons/table';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wrench from 'lucide-react-native/icons/wrench';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTextScale} from '../theme';

const ICONS = {
  add: Plus,
  back: ArrowLeft,
  calculate: Crosshair,
  collapse: ChevronUp,
  connected: Wifi,
  corrected: Wrench,
  delete: Trash,
  disconnected: WifiOff,
  down: ArrowDown,
  download: Download,
  draft: PencilLine,
  expand: ChevronDown,
  fail: CircleX,
  geometry: Ruler,
  incomplete: CircleDashed,
  info: Info,
  instruments: Gauge,
  libraries: LibraryBig,
  next: ChevronRight,
  notChecked: CircleMinus,
  pass: CircleCheck,
  paste: ClipboardPaste,
  pause: Pause,
  previous: ChevronLeft,
  question: CircleQuestionMark,
  reports: FileText,
  retry: RotateCw,
  search: Search,
  settings: Settings,
  share: Share2,
  simulated: FlaskConical,
  start: Play,
  stop: Square,
  switch: ChevronsUpDown,
  tick: Check,
  table: Table,
  undo: Undo2,
  warning: TriangleAlert,
};

export type IconName = keyof typeof ICONS;

type Props = {name: IconName; colour: string; size?: number};

const MOST_GROWTH = 1.4;

/** Decoration only: the words beside it carry the meaning. */
export function Icon({name, colour, size = 22}: Props): ReactElement {
  const growth = Math.min(useTextScale(), MOST_GROWTH);
  const Shape = ICONS[name];
  return (
    <View aria-hidden>
      <Shape color={colour} size={size * growth} />
    </View>
  );
}
