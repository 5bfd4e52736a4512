import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/controls/Button';
import EmptyState from '../../components/feedback/EmptyState';
import LoadingState from '../../components/feedback/LoadingState';
import { getMapsSearchAction, getStatusContent } from './statusContent';

/** Every state that has no rows. Each offers a search in the maps app. */
const NoResults = ({ viewModel }) => {
  const mapsSearchAction = getMapsSearchAction(viewModel);
  if (viewModel.status === 'loading') {
    return (
      <>
        <LoadingState label="Finding restrooms…" />
        <Button variant="secondary" {...mapsSearchAction} />
      </>
    );
  }
  const { recoveryAction, canBrowse, ...content } = getStatusContent(viewModel);
  const actions = [
    recoveryAction,
    { ...mapsSearchAction, variant: recoveryAction ? 'secondary' : 'primary' },
    canBrowse && {
      variant: 'link',
      label: `Browse ${viewModel.area.name}`,
      onPress: viewModel.browseArea,
    },
  ]
    .filter(Boolean)
    .map(action => ({ ...action, style: styles.button }));
  return <EmptyState {...content} actions={actions} />;
};

const styles = StyleSheet.create({ button: { minWidth: 248 } });

export default memo(NoResults);
