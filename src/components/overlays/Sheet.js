import { memo, useRef, useState } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import Overlay from './Overlay';
import SheetPanel from './SheetPanel';
import SheetScrollView from './SheetScrollView';
import SheetTitle from './SheetTitle';

const MAX_HEIGHT_RATIO = 0.85;

/**
 * A bottom sheet, open for as long as it is mounted. `children` scroll between
 * the elements `header` and `footer`. With `isFullHeight` the height does not
 * depend on the content. Other props go to `SheetTitle`.
 */
const Sheet = ({
  header,
  footer,
  isFullHeight = false,
  onClose,
  testID,
  children,
  ...titleProps
}) => {
  const styles = useStyles();
  const panelRef = useRef(null);
  const [maxHeight, setMaxHeight] = useState();
  return (
    <Overlay
      label={titleProps.title}
      onClose={onClose}
      onBack={() => panelRef.current.hide()}
      onLayout={event =>
        setMaxHeight(event.nativeEvent.layout.height * MAX_HEIGHT_RATIO)
      }
      testID={testID}
    >
      <SheetPanel panelRef={panelRef} onClose={onClose}>
        <View
          style={[
            styles.body,
            isFullHeight ? { height: maxHeight } : { maxHeight },
          ]}
        >
          <SheetTitle {...titleProps} />
          {header && <View style={styles.header}>{header}</View>}
          <SheetScrollView>{children}</SheetScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </SheetPanel>
    </Overlay>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  body: { flexShrink: 1 },
  header: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  footer: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
}));

export default memo(Sheet);
