import { memo } from 'react';
import RemovableChips from '../../components/controls/RemovableChips';
import Card from '../../components/layout/Card';
import AddField from './AddField';

const WordsCard = ({ labels, parseInput, onAdd, onRemove }) => (
  <Card title="Words">
    <RemovableChips labels={labels} onRemove={onRemove} />
    <AddField
      label="Whole word or phrase"
      addLabel="Add word"
      placeholder="For example, urgent"
      autoCapitalize="none"
      parseInput={parseInput}
      onAdd={onAdd}
      testID="allowlist-keyword-input"
    />
  </Card>
);

export default memo(WordsCard);
