import { useState } from 'react';
import { DEMO_ACCOUNT } from '../../demo/account.js';
import { modelName, urls } from '../stack.js';
import DeviceSettingSelect from './DeviceSettingSelect.js';
import { useDeviceSetting } from './useDeviceSetting.js';

const SHARE_RESULTS = {
  shared: 'Shares',
  cancelled: 'Is cancelled',
  unknown: "Can't tell",
};

const PURCHASE_OUTCOMES = {
  succeed: 'Succeeds',
  cancel: 'Is cancelled',
  fail: 'Fails',
  pending: 'Stays pending',
};

const FONT_SCALES = { 1: '100%', 2: '200%' };

const DevPanel = ({ onDemoSignIn, onRestart }) => {
  const [isAirplaneMode, setAirplaneMode] = useDeviceSetting('airplaneMode');
  const [signInError, setSignInError] = useState(null);

  const handleDemoSignIn = async () => {
    setSignInError(null);
    try {
      await onDemoSignIn();
    } catch (error) {
      setSignInError(error.message);
    }
  };

  return (
    <aside className="dev-panel">
      <h1>
        Chalkbill <small>Development</small>
      </h1>

      <section>
        <h2>Demo business</h2>
        <strong>{DEMO_ACCOUNT.businessName}</strong>
        <p>
          {DEMO_ACCOUNT.email} / {DEMO_ACCOUNT.password}
        </p>
        <button className="primary" onClick={handleDemoSignIn}>
          Sign in to the demo
        </button>
        {signInError && <p role="alert">{signInError}</p>}
      </section>

      <section>
        <h2>Model answering</h2>
        <strong>{modelName ?? 'Local stand-in, not an AI model'}</strong>
        <p>
          {modelName
            ? 'Named in .env. Jobs are sent to its endpoint.'
            : 'It reads typed jobs by rule, and can neither see nor hear. Name a real model in .env.'}
        </p>
      </section>

      <section>
        <h2>Email</h2>
        <p>Documents and sign-in codes go to a local inbox.</p>
        <a href={urls.inbox} target="_blank" rel="noreferrer">
          Open the inbox
        </a>
      </section>

      <section>
        <h2>Phone</h2>
        <label>
          Airplane mode
          <input
            type="checkbox"
            checked={isAirplaneMode}
            onChange={event => setAirplaneMode(event.target.checked)}
          />
        </label>
        <DeviceSettingSelect
          name="shareResult"
          label="Share sheet"
          options={SHARE_RESULTS}
        />
        <DeviceSettingSelect
          name="purchaseOutcome"
          label="Purchase"
          options={PURCHASE_OUTCOMES}
        />
        <DeviceSettingSelect
          name="fontScale"
          label="Text size"
          options={FONT_SCALES}
        />
        <button onClick={onRestart}>Restart the app</button>
      </section>
    </aside>
  );
};

export default DevPanel;
