import { Screen, TopBar } from '../../components/index.js';

const DocumentsScreen = () => (
  <Screen header={<TopBar large title="Documents" />} />
);

export default DocumentsScreen;
