import { memo } from 'react';
import RemovableChips from '../../components/controls/RemovableChips';
import Card from '../../components/layout/Card';
import AddField from './AddField';

const WordsCard = ({ list }) => (
  <Card title="Words">
    <RemovableChips labels={list.labels} onRemove={list.onRemove} />
    <AddField
      label="Whole word or phrase"
      addLabel="Add word"
      placeholder="For example, urgent"
      autoCapitalize="none"
      list={list}
      testID="allowlist-keyword-input"
    />
  </Card>
);

export default memo(WordsCard);
