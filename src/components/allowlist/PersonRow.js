import { memo } from 'react';
import { useDispatch } from 'react-redux';
import { addPeople, removePerson } from '../../application/rules';
import { getPersonLabel } from '../../domain/rules/allowlistPeople';
import ListRow from '../layout/ListRow';
import Avatar from '../notifications/Avatar';
import CheckIndicator from './CheckIndicator';

/** A checkbox that adds `person` to the allowlist or removes them. */
const PersonRow = ({ person, isChecked }) => {
  const dispatch = useDispatch();
  const label = getPersonLabel(person);
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      leading={<Avatar name={label} />}
      title={label}
      subtitle={person.phoneNumbers
        .filter(number => number !== label)
        .join(', ')}
      trailing={<CheckIndicator isChecked={isChecked} />}
      onPress={() =>
        dispatch(isChecked ? removePerson(person) : addPeople([person]))
      }
    />
  );
};

export default memo(PersonRow);
