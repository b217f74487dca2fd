import { Screen, TopBar } from '../../components/index.js';

const DashboardScreen = () => (
  <Screen header={<TopBar large title="Dashboard" />} />
);

export default DashboardScreen;
