import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Link from 'lucide-react-native/icons/link';
import Share2 from 'lucide-react-native/icons/share-2';
import { getAppLabel } from '../data/apps';

const SOURCE_RESULTS = {
  thread: 'opened at that notification',
  app: 'opened at its start screen',
  unavailable: 'could not be launched',
};

const FORMATTERS_BY_KIND = {
  share: text => ({ Icon: Share2, title: 'Sent to the share sheet', text }),
  copy: text => ({ Icon: ClipboardCheck, title: 'Put on the clipboard', text }),
  url: text => ({ Icon: Link, title: 'Link opened', text }),
  source: ({ packageName, result }) => ({
    Icon: ExternalLink,
    title: `${getAppLabel(packageName)} ${SOURCE_RESULTS[result]}`,
  }),
};

/** Returns `{ Icon, title, text }` for an entry of `phone.outputs`. */
export const describeOutput = ({ kind, value }) =>
  FORMATTERS_BY_KIND[kind](value);
