import AllowlistRows from '../../components/allowlist/AllowlistRows';
import DiscardGuard from '../../components/forms/DiscardGuard';
import Screen from '../../components/layout/Screen';
import AppText from '../../components/typography/AppText';
import PeopleCard from './PeopleCard';
import useAllowlist from './useAllowlist';
import WordsCard from './WordsCard';

export default function AllowlistScreen() {
  const { people, words, hasPendingInput } = useAllowlist();
  return (
    <Screen hasBackButton isScrollable title="Always let through">
      <AppText color="secondary">
        These stay in your status bar, except reminders from an app set to
        Collect.
      </AppText>
      <AllowlistRows />
      <PeopleCard list={people} />
      <WordsCard list={words} />
      <DiscardGuard hasChanges={hasPendingInput} />
    </Screen>
  );
}
