import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/controls/Button';
import EmptyState from '../../components/feedback/EmptyState';
import LoadingState from '../../components/feedback/LoadingState';
import { getMapsSearchAction, getStatusContent } from './statusContent';

/** Every state that has no rows. Each offers a search in the maps app. */
const NoResults = ({ screen }) => {
  const mapsSearchAction = getMapsSearchAction(screen);
  if (screen.status === 'loading') {
    return (
      <>
        <LoadingState label="Finding restrooms…" />
        <Button variant="secondary" {...mapsSearchAction} />
      </>
    );
  }
  const { recoveryAction, canBrowse, ...content } = getStatusContent(screen);
  const actions = [
    recoveryAction,
    { ...mapsSearchAction, variant: recoveryAction ? 'secondary' : 'primary' },
    canBrowse && {
      variant: 'link',
      label: `Browse ${screen.area.name}`,
      onPress: screen.browseArea,
    },
  ]
    .filter(Boolean)
    .map(action => ({ ...action, style: styles.button }));
  return <EmptyState {...content} actions={actions} />;
};

const styles = StyleSheet.create({ button: { minWidth: 248 } });

export default memo(NoResults);
