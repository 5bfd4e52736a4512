import { memo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { setDigestEnabled } from '../../application/digest';
import { requestPermissionOrOpenSettings } from '../../application/permissions';
import SwitchRow from '../../components/controls/SwitchRow';
import Banner from '../../components/feedback/Banner';
import Card from '../../components/layout/Card';
import { formatTimeOfDay } from '../../domain/formatTime';
import { digestTimeChanged } from '../../store/settingsSlice';
import PickerField from './PickerField';

const TIME_OPTIONS = Array.from({ length: 24 }, (_, hours) =>
  [0, 15, 30, 45].map(minutes => formatTimeOfDay(hours, minutes)),
)
  .flat()
  .map(time => ({ value: time, label: time }));

const DigestCard = () => {
  const dispatch = useDispatch();
  const { digestEnabled, digestTime } = useSelector(state => state.settings);
  const permission = useSelector(
    state => state.device.permissions.notifications,
  );
  const [wasRefused, setWasRefused] = useState(false);

  const toggleDigest = async isRequested =>
    setWasRefused(
      isRequested !== (await dispatch(setDigestEnabled(isRequested))),
    );
  const allowNotifications = async () => {
    const status = await dispatch(
      requestPermissionOrOpenSettings('notifications'),
    );
    if (status === 'granted') {
      await toggleDigest(true);
    }
  };

  return (
    <Card title="Reminder">
      <SwitchRow
        title="Daily digest"
        subtitle="Only when something is unread"
        isOn={digestEnabled}
        onChange={toggleDigest}
        testID="settings-digest"
      />
      {(digestEnabled || wasRefused) && permission !== 'granted' && (
        <Banner
          tone="warning"
          message="Afterbell is not allowed to send notifications, so it cannot remind you."
          actions={[
            { label: 'Allow notifications', onPress: allowNotifications },
          ]}
        />
      )}
      <PickerField
        label="Remind me around"
        options={TIME_OPTIONS}
        value={digestTime}
        onChange={time => dispatch(digestTimeChanged(time))}
        testID="settings-digest-time"
      />
    </Card>
  );
};

export default memo(DigestCard);
