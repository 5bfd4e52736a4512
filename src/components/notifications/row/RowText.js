import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import AppText from '../../typography/AppText';
import HighlightedText from './HighlightedText';

const TEXT_PROPS_BY_KIND = {
  title: { variant: 'strong' },
  subject: { color: 'secondary' },
  body: { color: 'secondary' },
  subText: { variant: 'caption', color: 'muted' },
};

/**
 * One text of a row; see `PreviewText`. Outside a search, a read text is muted.
 * Its font weight is unchanged, so marking a row read does not rewrap it.
 */
const RowText = ({ kind, prefix, text, lineLimit, words, isUnread, style }) => (
  <AppText
    {...TEXT_PROPS_BY_KIND[kind]}
    {...(!isUnread && words.length === 0 && { color: 'muted' })}
    numberOfLines={lineLimit}
    style={[kind === 'subject' && styles.emphasis, style]}
  >
    {prefix && (
      <Text style={styles.emphasis}>
        <HighlightedText text={text ? `${prefix}: ` : prefix} words={words} />
      </Text>
    )}
    <HighlightedText text={text} words={words} />
  </AppText>
);

const styles = StyleSheet.create({ emphasis: { fontWeight: '700' } });

export default memo(RowText);
