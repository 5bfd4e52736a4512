import Copy from 'lucide-react-native/icons/copy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UnfoldVertical from 'lucide-react-native/icons/unfold-vertical';
import { useDispatch, useSelector } from 'react-redux';
import { allowSender, copyRowText } from '../../../application/inbox';
import { formatRecordCount } from '../../../domain/inbox/recordCounts';
import { createRowPreview } from '../../../domain/inbox/rowPreview';
import { getRecordPerson } from '../../../domain/rules/allowlistPeople';
import { selectIsSenderAllowed } from '../../../store/selectors/rules';
import getReadToggle from '../row/getReadToggle';
import useTextMetrics from '../row/useTextMetrics';

/** Returns the `items` of the `Menu` of `row`. */
export default function useRowMenuItems({ row, actions, words, isExpanded }) {
  const dispatch = useDispatch();
  const { lineWidthEm } = useTextMetrics();
  const person = getRecordPerson(row.record);
  const isAllowed = useSelector(state =>
    selectIsSenderAllowed(state, row.record),
  );
  const readToggle = getReadToggle(row);
  // A font can be wider than the estimate that gives a row its own toggle.
  const hasToggle =
    isExpanded || createRowPreview(row, words, lineWidthEm).toggle !== null;
  return [
    !hasToggle && {
      icon: UnfoldVertical,
      title: row.records.length > 1 ? 'Show earlier' : 'Show full text',
      onPress: () => actions.showEarlierRecords(row),
    },
    {
      icon: Copy,
      title: 'Copy text',
      onPress: () => dispatch(copyRowText(row, words.length > 0)),
    },
    {
      icon: readToggle.icon,
      title: readToggle.label,
      onPress: () => actions.toggleRead(row),
    },
    person && {
      icon: ShieldCheck,
      title: isAllowed
        ? `${person.displayName} always gets through`
        : `Always let ${person.displayName} through`,
      disabled: isAllowed,
      onPress: () => dispatch(allowSender(person)),
    },
    {
      icon: Trash,
      title: `Delete ${formatRecordCount(row.records)}`,
      color: 'error',
      onPress: () => actions.deleteRow(row),
    },
  ].filter(Boolean);
}
