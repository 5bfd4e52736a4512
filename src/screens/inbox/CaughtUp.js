import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import EmptyState from '../../components/feedback/EmptyState';
import FadeInView from '../../components/layout/FadeInView';
import useNextScheduleText from '../../hooks/useNextScheduleText';

const CaughtUp = () => (
  <FadeInView distance={12}>
    <EmptyState
      testID="inbox-caught-up"
      icon={Check}
      tone="success"
      title="All caught up"
      message={useNextScheduleText()}
    />
  </FadeInView>
);

export default memo(CaughtUp);
