import Bell from 'lucide-react-native/icons/bell';
import BellDot from 'lucide-react-native/icons/bell-dot';
import Calendar from 'lucide-react-native/icons/calendar';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Download from 'lucide-react-native/icons/download';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Hash from 'lucide-react-native/icons/hash';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Music from 'lucide-react-native/icons/music';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Package from 'lucide-react-native/icons/package';
import Phone from 'lucide-react-native/icons/phone';
import TramFront from 'lucide-react-native/icons/tram-front';
import { renderToStaticMarkup } from 'react-dom/server';
import { AFTERBELL, APPS } from '../data/apps';

const TILES = [
  [AFTERBELL, BellDot, '#2563eb'],
  [APPS.authenticator, KeyRound, '#a16207'],
  [APPS.bank, Landmark, '#4f46e5'],
  [APPS.calendar, Calendar, '#0d9488'],
  [APPS.chatter, MessageCircle, '#16a34a'],
  [APPS.files, Download, '#475569'],
  [APPS.headlines, Newspaper, '#ea580c'],
  [APPS.messages, MessageSquare, '#0284c7'],
  [APPS.music, Music, '#db2777'],
  [APPS.parcel, Package, '#b45309'],
  [APPS.phone, Phone, '#059669'],
  [APPS.postbox, Mail, '#dc2626'],
  [APPS.teamroom, Hash, '#7c3aed'],
  [APPS.test, FlaskConical, '#64748b'],
  [APPS.transit, TramFront, '#4d7c0f'],
  [APPS.weather, CloudSun, '#0891b2'],
];

function createTileUri(Glyph, color) {
  const markup = renderToStaticMarkup(
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 44 44">
      <rect width="44" height="44" rx="12" fill={color} />
      <g transform="translate(10 10)">
        <Glyph color="#ffffff" />
      </g>
    </svg>,
  );
  return `data:image/svg+xml;base64,${btoa(markup)}`;
}

const icons = new Map(
  TILES.map(([{ packageName }, Glyph, color]) => [
    packageName,
    { Glyph, uri: createTileUri(Glyph, color) },
  ]),
);

/** Returns the launcher icon as a data URI, or `null` for an unknown package. */
export const getAppIcon = packageName => icons.get(packageName)?.uri ?? null;

/** Returns the component of the status bar icon. */
export const getAppGlyph = packageName => icons.get(packageName)?.Glyph ?? Bell;
