import usePhone from '../browser/usePhone';
import AppTile from '../components/AppTile';
import Button from '../components/Button';
import Section from '../components/Section';
import CustomPostForm from './CustomPostForm';
import PostOutcome from './PostOutcome';

export default function PostSection() {
  const { simulator, scriptedPosts } = usePhone();
  return (
    <Section title="Post a notification">
      <div className="post-grid">
        {scriptedPosts.map(({ label, app, runScript }) => (
          <Button key={label} onClick={runScript}>
            <AppTile packageName={app.packageName} size={24} />
            {label}
          </Button>
        ))}
      </div>
      <CustomPostForm onPost={simulator.postNotification} />
      <PostOutcome />
    </Section>
  );
}
