import { Fragment, memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PortalContext } from '../../hooks/usePortals';

function createPortalRegistry(setElementsById) {
  const closeHandlersById = new Map();
  return {
    setPortal(id, element, onClose) {
      closeHandlersById.set(id, onClose);
      setElementsById(elements => new Map(elements).set(id, element));
    },
    removePortal(id) {
      closeHandlersById.delete(id);
      setElementsById(
        elements => new Map([...elements].filter(([key]) => key !== id)),
      );
    },
    closePortals: () => closeHandlersById.forEach(onClose => onClose?.()),
  };
}

/** Draws the content of every `Portal` over `children`, which become inert. */
const PortalHost = ({ children }) => {
  const [elementsById, setElementsById] = useState(() => new Map());
  const [registry] = useState(() => createPortalRegistry(setElementsById));
  const isCovered = elementsById.size > 0;
  return (
    <PortalContext value={registry}>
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
