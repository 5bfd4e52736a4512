import { StyleSheet, View } from 'react-native';
import CardSlice from '../../layout/CardSlice';
import AnimatedHeight from './AnimatedHeight';

/**
 * Frames and animates one `ListItem`. It takes no presses during `transition`,
 * so that the second tap of a double tap does not hit what moved under it.
 */
export default function ListCell({ item, transition, children }) {
  const { key, section, row, isRemoved, isCardRemoved } = item;
  return (
    <View aria-hidden={isRemoved} style={transition && styles.inactive}>
      <AnimatedHeight itemKey={key} isRemoved={isCardRemoved}>
        {section.rows ? (
          <CardSlice
            isFirst={item.isFirst}
            isLast={item.isLast}
            style={!item.isFirst && styles.overlap}
          >
            <AnimatedHeight
              itemKey={key}
              isAnimating={row && row.id === transition?.rowId}
              isRemoved={isRemoved && !isCardRemoved}
            >
              {children}
            </AnimatedHeight>
          </CardSlice>
        ) : (
          children
        )}
      </AnimatedHeight>
    </View>
  );
}

const styles = StyleSheet.create({
  inactive: { pointerEvents: 'none' },
  // FlashList rounds cell heights, which can leave a gap of 1 px in a card.
  overlap: { marginTop: -1, paddingTop: 1 },
});
