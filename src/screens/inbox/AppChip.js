import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppIcon from '../../components/apps/AppIcon';
import Chip from '../../components/controls/Chip';
import { formatAppLabel } from '../../domain/apps';
import { formatNumber } from '../../domain/formatCount';

const ICON_SIZE = 22;

/** Filters by one app. Pressing the selected chip returns to all apps. */
const AppChip = ({ appId, count, isSelected, onChange, ...app }) => (
  <Chip
    role="radio"
    label={formatAppLabel(app)}
    count={count > 0 ? formatNumber(count) : undefined}
    leading={
      <View style={styles.icon}>
        <AppIcon
          packageName={app.packageName}
          appLabel={app.appLabel}
          size={ICON_SIZE}
        />
      </View>
    }
    trailingIcon={isSelected ? X : undefined}
    isSelected={isSelected}
    onPress={() => onChange({ appId: isSelected ? null : appId })}
    style={styles.chip}
  />
);

const styles = StyleSheet.create({
  chip: { maxWidth: 220 },
  icon: { overflow: 'hidden', borderRadius: ICON_SIZE / 2 },
});

export default memo(AppChip);
