import { useRef } from 'react';
import { DEMO_ACCOUNT } from '../../demo/account.js';
import DevPanel from './DevPanel.js';
import PhoneFrame from './PhoneFrame.js';
import './workbench.css';

const Workbench = () => {
  const frameRef = useRef(null);

  const handleDemoSignIn = () => {
    const { devPhone } = frameRef.current.contentWindow;
    if (!devPhone) {
      throw new Error('The app is still loading. Try again in a moment.');
    }
    return devPhone.services.auth.signInOrCreateAccount(
      DEMO_ACCOUNT.email,
      DEMO_ACCOUNT.password,
    );
  };

  const handleRestart = () => frameRef.current.contentWindow.location.reload();

  return (
    <main className="workbench">
      <PhoneFrame frameRef={frameRef} />
      <DevPanel onDemoSignIn={handleDemoSignIn} onRestart={handleRestart} />
    </main>
  );
};

export default Workbench;
