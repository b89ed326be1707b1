import textSize from 'lucide-react-native/icons/a-large-small';
import atom from 'lucide-react-native/icons/atom';
import bell from 'lucide-react-native/icons/bell';
import binary from 'lucide-react-native/icons/binary';
import book from 'lucide-react-native/icons/book-open';
import bookmark from 'lucide-react-native/icons/bookmark';
import calendar from 'lucide-react-native/icons/calendar-days';
import chart from 'lucide-react-native/icons/chart-column';
import check from 'lucide-react-native/icons/check';
import expand from 'lucide-react-native/icons/chevron-down';
import back from 'lucide-react-native/icons/chevron-left';
import forward from 'lucide-react-native/icons/chevron-right';
import collapse from 'lucide-react-native/icons/chevron-up';
import circle from 'lucide-react-native/icons/circle';
import alert from 'lucide-react-native/icons/circle-alert';
import cloud from 'lucide-react-native/icons/cloud';
import copy from 'lucide-react-native/icons/copy';
import dna from 'lucide-react-native/icons/dna';
import earth from 'lucide-react-native/icons/earth';
import external from 'lucide-react-native/icons/external-link';
import eye from 'lucide-react-native/icons/eye';
import eyeOff from 'lucide-react-native/icons/eye-off';
import feather from 'lucide-react-native/icons/feather';
import document from 'lucide-react-native/icons/file-text';
import flag from 'lucide-react-native/icons/flag';
import flame from 'lucide-react-native/icons/flame';
import flask from 'lucide-react-native/icons/flask-conical';
import info from 'lucide-react-native/icons/info';
import landmark from 'lucide-react-native/icons/landmark';
import languages from 'lucide-react-native/icons/languages';
import layers from 'lucide-react-native/icons/layers';
import grid from 'lucide-react-native/icons/layout-grid';
import lightbulb from 'lucide-react-native/icons/lightbulb';
import list from 'lucide-react-native/icons/list';
import lock from 'lucide-react-native/icons/lock';
import signIn from 'lucide-react-native/icons/log-in';
import signOut from 'lucide-react-native/icons/log-out';
import mail from 'lucide-react-native/icons/mail';
import map from 'lucide-react-native/icons/map';
import moon from 'lucide-react-native/icons/moon';
import news from 'lucide-react-native/icons/newspaper';
import pencil from 'lucide-react-native/icons/pencil-line';
import radical from 'lucide-react-native/icons/radical';
import refresh from 'lucide-react-native/icons/refresh-cw';
import review from 'lucide-react-native/icons/rotate-ccw';
import scale from 'lucide-react-native/icons/scale';
import search from 'lucide-react-native/icons/search';
import settings from 'lucide-react-native/icons/settings';
import shield from 'lucide-react-native/icons/shield';
import target from 'lucide-react-native/icons/target';
import timer from 'lucide-react-native/icons/timer';
import trash from 'lucide-react-native/icons/trash';
import trend from 'lucide-react-native/icons/trending-up';
import user from 'lucide-react-native/icons/user-round';
import vibrate from 'lucide-react-native/icons/vibrate';
import speaker from 'lucide-react-native/icons/volume-2';
import offline from 'lucide-react-native/icons/wifi-off';
import close from 'lucide-react-native/icons/x';
import zoom from 'lucide-react-native/icons/zoom-in';

/** Imported one file each, so that the bundle holds only these. */
export const ICONS = {
  alert,
  atom,
  back,
  bell,
  binary,
  book,
  bookmark,
  calendar,
  chart,
  check,
  circle,
  close,
  cloud,
  collapse,
  copy,
  dna,
  document,
  earth,
  expand,
  external,
  eye,
  eyeOff,
  feather,
  flag,
  flame,
  flask,
  forward,
  grid,
  info,
  landmark,
  languages,
  layers,
  lightbulb,
  list,
  lock,
  mail,
  map,
  moon,
  news,
  offline,
  pencil,
  radical,
  refresh,
  review,
  scale,
  search,
  settings,
  shield,
  signIn,
  signOut,
  speaker,
  target,
  textSize,
  timer,
  trash,
  trend,
  user,
  vibrate,
  zoom,
};

export type IconName = keyof typeof ICONS;

/** A subject published after this build may name an icon that it does not have. */
export function getSubjectIcon({ icon }: { icon: string }): IconName {
  return Object.hasOwn(ICONS, icon) ? (icon as IconName) : 'book';
}
