import { memo } from 'react';
import { formatAppLabel } from '../../../domain/apps';
import {
  formatDayAndTime,
  getRecordTitle,
} from '../../../domain/inbox/recordText';
import useIs24Hour from '../../../hooks/useIs24Hour';
import Menu from '../../overlays/Menu';
import RowAvatar from '../row/RowAvatar';
import AppRuleSection from './AppRuleSection';
import useRowMenuItems from './useRowMenuItems';

const RowMenu = ({ row, actions, words, isExpanded, now, showsSender }) => {
  const { record } = row;
  const time = formatDayAndTime(record.postedAt, now, useIs24Hour());
  const items = useRowMenuItems({ row, actions, words, isExpanded });
  return (
    <Menu
      title={getRecordTitle(record)}
      subtitle={`${formatAppLabel(record)} · ${time}`}
      leading={<RowAvatar row={row} showsSender={showsSender} />}
      items={items}
      onClose={() => actions.setMenuRow(null)}
    >
      <AppRuleSection app={record} />
    </Menu>
  );
};

export default memo(RowMenu);
