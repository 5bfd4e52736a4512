import { useState } from 'react';
import usePhone from '../browser/usePhone';
import AppTile from '../components/AppTile';
import Button from '../components/Button';
import Section from '../components/Section';
import { SCRIPTED_POSTS } from '../data/scriptedPosts';
import CustomPostForm from './CustomPostForm';
import PostOutcome from './PostOutcome';

export default function PostSection() {
  const { simulator } = usePhone();
  const [lastPayload, setLastPayload] = useState(null);

  const postNotification = async fields =>
    setLastPayload(await simulator.postNotification(fields));

  const startScript = ({ app, runScript }) =>
    runScript(fields => postNotification({ ...app, ...fields }), simulator);

  return (
    <Section title="Post a notification">
      <div className="post-grid">
        {SCRIPTED_POSTS.map(script => (
          <Button key={script.label} onClick={() => startScript(script)}>
            <AppTile packageName={script.app.packageName} size={24} />
            {script.label}
          </Button>
        ))}
      </div>
      <CustomPostForm onPost={postNotification} />
      <PostOutcome payload={lastPayload} />
    </Section>
  );
}
