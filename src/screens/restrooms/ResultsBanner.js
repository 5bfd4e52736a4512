import { memo } from 'react';
import Banner from '../../components/feedback/Banner';
import { getStatusContent } from './statusContent';

/** Explains rows that follow a failure, or whose origin is outside the area. */
const ResultsBanner = ({ viewModel }) => {
  const content = getStatusContent(viewModel);
  if (!content) {
    return null;
  }
  const { icon, title, recoveryAction } = content;
  const { landmarkName } = viewModel.results;
  const originText =
    landmarkName && !viewModel.place ? `, from near ${landmarkName}` : '';
  return recoveryAction ? (
    <Banner
      tone="warning"
      icon={icon}
      title={title}
      message={`Showing your last results${originText}.`}
      actions={[recoveryAction]}
    />
  ) : (
    <Banner
      icon={icon}
      message={`Afterbell lists restrooms in ${viewModel.area.name} only. There may be closer ones.`}
    />
  );
};

export default memo(ResultsBanner);
