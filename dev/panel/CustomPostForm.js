import Button from '../components/Button';
import Select from '../components/Select';
import { APPS } from '../data/apps';
import { FLAG_ONGOING_EVENT } from '../simulator/statusBar';

const FIELDS_BY_KIND = {
  Ordinary: {},
  Message: { category: 'msg' },
  'Work profile': { isWorkProfile: true },
  Ongoing: { flags: FLAG_ONGOING_EVENT },
  Alarm: { category: 'alarm' },
  'Redacted by Android': { isRedacted: true },
};

const KIND_OPTIONS = Object.keys(FIELDS_BY_KIND).map(value => ({ value }));

const APP_OPTIONS = Object.values(APPS).map(app => ({
  value: app.packageName,
  label: app.appLabel,
}));

export default function CustomPostForm({ onPost }) {
  function handleSubmit(event) {
    event.preventDefault();
    const { kind, ...fields } = Object.fromEntries(new FormData(event.target));
    onPost({ ...fields, ...FIELDS_BY_KIND[kind] });
  }

  return (
    <details>
      <summary>Write your own</summary>
      <form className="post-form" onSubmit={handleSubmit}>
        <Select label="From" name="packageName" options={APP_OPTIONS} />
        <Select label="Kind" name="kind" options={KIND_OPTIONS} />
        <label className="setting">
          Heading
          <input
            className="input"
            name="title"
            placeholder="Sender or subject"
          />
        </label>
        <label className="setting">
          Body
          <input className="input" name="text" required />
        </label>
        <Button type="submit" variant="filled">
          Post it
        </Button>
      </form>
    </details>
  );
}
