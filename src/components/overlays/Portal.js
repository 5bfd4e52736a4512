import { memo, useContext, useId, useLayoutEffect } from 'react';
import { PortalContext } from './PortalHost';

/** Renders `children` in `PortalHost`, outside the navigation context. */
const Portal = ({ children }) => {
  const setElementsById = useContext(PortalContext);
  const id = useId();

  useLayoutEffect(() => {
    setElementsById(elements => new Map(elements).set(id, children));
  }, [children, id, setElementsById]);

  useLayoutEffect(
    () => () =>
      setElementsById(
        elements => new Map([...elements].filter(([key]) => key !== id)),
      ),
    [id, setElementsById],
  );

  return null;
};

export default memo(Portal);
