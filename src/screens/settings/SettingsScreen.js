import { Screen, TopBar } from '../../components/index.js';

const SettingsScreen = () => (
  <Screen header={<TopBar large title="Settings" />} />
);

export default SettingsScreen;
