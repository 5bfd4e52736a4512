import { memo, useId, useLayoutEffect } from 'react';
import usePortals from '../../hooks/usePortals';

/**
 * Renders `children` in `PortalHost`, outside the navigation context. The
 * host's `closePortals` calls `onClose`.
 */
const Portal = ({ onClose, children }) => {
  const { setPortal, removePortal } = usePortals();
  const id = useId();

  useLayoutEffect(
    () => setPortal(id, children, onClose),
    [children, id, onClose, setPortal],
  );
  useLayoutEffect(() => () => removePortal(id), [id, removePortal]);

  return null;
};

export default memo(Portal);
