import { memo } from 'react';
import useServices from '../../hooks/useServices';
import Subtitle from '../typography/Subtitle';

const SearchHint = () => {
  const { area } = useServices().restroomSource;
  return (
    <Subtitle
      text={`Search knows ${area.name} and your earlier places. You can also paste a map link.`}
    />
  );
};

export default memo(SearchHint);
