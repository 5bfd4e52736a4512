import { createContext, Fragment, memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const PortalContext = createContext(null);

/** Draws the content of every `Portal` over `children`, which become inert. */
const PortalHost = ({ children }) => {
  const [elementsById, setElementsById] = useState(() => new Map());
  const isCovered = elementsById.size > 0;
  return (
    <PortalContext value={setElementsById}>
      <View
        aria-hidden={isCovered}
        inert={isCovered}
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
      {Array.from(elementsById, ([id, element]) => (
        <Fragment key={id}>{element}</Fragment>
      ))}
    </PortalContext>
  );
};

const styles = StyleSheet.create({ content: { flex: 1 } });

export default memo(PortalHost);
