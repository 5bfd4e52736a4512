import { describeOutput } from '../browser/describeOutput';
import EntryText from './EntryText';

export default function OutputEntry({ output }) {
  const { Icon, title, text } = describeOutput(output);
  return (
    <div className="entry output">
      <Icon size={18} />
      <EntryText title={title} text={text} />
    </div>
  );
}
