import { memo } from 'react';
import { View } from 'react-native';
import FormField from '../../../components/forms/FormField';
import TextField from '../../../components/forms/TextField';
import Card from '../../../components/layout/Card';
import AppText from '../../../components/typography/AppText';
import createThemedStyles from '../../../hooks/createThemedStyles';
import useServices from '../../../hooks/useServices';

const TitleCard = ({ form, isInPast }) => {
  const { DateTimeField } = useServices();
  const styles = useStyles();
  const startProps = {
    value: form.draft.startsAt,
    onChange: startsAt => form.changeDraft({ startsAt }),
  };
  return (
    <Card>
      <TextField
        testID="meet-up-title"
        label="Title"
        placeholder="What is the plan?"
        enterKeyHint="done"
        {...form.getInputProps('title')}
      />
      <FormField label="When">
        <View style={styles.pickers}>
          <DateTimeField mode="date" label="Date" {...startProps} />
          <DateTimeField mode="time" label="Time" {...startProps} />
        </View>
        {isInPast && (
          <AppText
            role="status"
            aria-live="polite"
            variant="caption"
            color="warning"
          >
            This time is in the past. You can still save it.
          </AppText>
        )}
      </FormField>
    </Card>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  pickers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));

export default memo(TitleCard);
