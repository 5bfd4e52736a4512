import usePhone from '../browser/usePhone';
import AccessPage from './AccessPage';
import AppInfoPage from './AppInfoPage';
import OutputToast from './OutputToast';
import PermissionPrompt from './PermissionPrompt';
import StatusBar from './StatusBar';

/** Lays `children` out in the safe area, under any system UI. */
export default function PhoneFrame({ panelToggle, children }) {
  const { platform, systemPage, requestedPermission } = usePhone();
  const hasSystemOverlay = systemPage !== null || requestedPermission !== null;
  return (
    <main className={`phone ${platform}`} data-testid="phone">
      <div className="phone-screen">
        <StatusBar panelToggle={panelToggle} />
        <div className="phone-content">
          <div
            className="phone-app"
            data-testid="phone-app"
            inert={hasSystemOverlay}
          >
            {children}
          </div>
          <div className="simulator-ui">
            {systemPage === 'access' && <AccessPage />}
            {systemPage === 'permissions' && <AppInfoPage />}
            {requestedPermission !== null && (
              <PermissionPrompt name={requestedPermission} />
            )}
            <OutputToast />
          </div>
        </div>
      </div>
    </main>
  );
}
