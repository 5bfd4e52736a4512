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

/** One text of a row; see `PreviewText`. */
const RowText = ({ kind, prefix, text, lineLimit, words, style }) => (
  <AppText
    {...TEXT_PROPS_BY_KIND[kind]}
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
