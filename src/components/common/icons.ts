// Each icon comes by its own path: the package root would add all 1,500 to the bundle.
import { AirplaneTiltIcon } from 'phosphor-react-native/src/icons/AirplaneTilt';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CheckSquareIcon } from 'phosphor-react-native/src/icons/CheckSquare';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import { DotsThreeVerticalIcon } from 'phosphor-react-native/src/icons/DotsThreeVertical';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { FileCsvIcon } from 'phosphor-react-native/src/icons/FileCsv';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { FunnelIcon } from 'phosphor-react-native/src/icons/Funnel';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { HandHeartIcon } from 'phosphor-react-native/src/icons/HandHeart';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { KanbanIcon } from 'phosphor-react-native/src/icons/Kanban';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { MoneyIcon } from 'phosphor-react-native/src/icons/Money';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { SirenIcon } from 'phosphor-react-native/src/icons/Siren';
import { SquareIcon } from 'phosphor-react-native/src/icons/Square';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { TrayIcon } from 'phosphor-react-native/src/icons/Tray';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';

export const icons = {
  add: PlusIcon,
  alert: BellIcon,
  alertOff: BellSlashIcon,
  away: AirplaneTiltIcon,
  back: ArrowLeftIcon,
  block: ProhibitIcon,
  board: KanbanIcon,
  calendar: CalendarBlankIcon,
  calendarCheck: CalendarCheckIcon,
  call: PhoneIcon,
  cancel: XCircleIcon,
  chart: ChartBarIcon,
  check: CheckIcon,
  checked: CheckSquareIcon,
  unchecked: SquareIcon,
  clock: ClockIcon,
  close: XIcon,
  copy: CopyIcon,
  covered: CheckCircleIcon,
  dashboard: HouseIcon,
  delete: TrashIcon,
  down: CaretDownIcon,
  draft: NotePencilIcon,
  edit: PencilSimpleIcon,
  error: WarningCircleIcon,
  export: ExportIcon,
  feed: MegaphoneIcon,
  file: FileCsvIcon,
  filter: FunnelIcon,
  flag: FlagIcon,
  groups: UsersThreeIcon,
  help: QuestionIcon,
  hide: EyeSlashIcon,
  history: ClockCounterClockwiseIcon,
  inbox: TrayIcon,
  info: InfoIcon,
  invite: UserPlusIcon,
  key: KeyIcon,
  lock: LockSimpleIcon,
  mail: EnvelopeSimpleIcon,
  message: ChatTextIcon,
  money: MoneyIcon,
  more: DotsThreeVerticalIcon,
  next: CaretRightIcon,
  offline: WifiSlashIcon,
  owner: CrownIcon,
  person: UserIcon,
  place: MapPinIcon,
  previous: CaretLeftIcon,
  priority: StarIcon,
  privacy: ShieldCheckIcon,
  readAll: ChecksIcon,
  repeat: RepeatIcon,
  search: MagnifyingGlassIcon,
  send: PaperPlaneTiltIcon,
  settings: GearSixIcon,
  show: EyeIcon,
  signOut: SignOutIcon,
  sos: SirenIcon,
  swap: ArrowsLeftRightIcon,
  thanks: HandHeartIcon,
  timer: HourglassMediumIcon,
  undo: ArrowCounterClockwiseIcon,
  warning: WarningIcon,
  world: GlobeIcon,
};

export type IconName = keyof typeof icons;

declare module 'react-native-svg' {
  // Phosphor ships these icons as source, which passes a prop that react-native-svg does not declare.
  interface SvgProps {
    className?: string;
  }
}
