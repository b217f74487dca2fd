import { Screen, TopBar } from '../../components/index.js';

const ClientsScreen = () => (
  <Screen header={<TopBar large title="Clients" />} />
);

export default ClientsScreen;
