import { useNavigation } from '@react-navigation/native';
import { ListGroup, SettingRow } from '../../components/index.js';
import { ROUTES } from '../../config/routes.js';
import SettingsSection from './SettingsSection.js';

const LINKS = [
  { icon: 'pricetags-outline', label: 'Price book', route: ROUTES.PriceBook },
  { icon: 'bar-chart-outline', label: 'Reports', route: ROUTES.Reports },
  {
    icon: 'people-outline',
    label: 'Import clients',
    route: ROUTES.ImportData,
    params: { kind: 'clients' },
  },
  {
    icon: 'download-outline',
    label: 'Import prices',
    route: ROUTES.ImportData,
    params: { kind: 'prices' },
  },
  { icon: 'share-outline', label: 'Export data', route: ROUTES.ExportData },
];

const DataSection = () => {
  const { navigate } = useNavigation();

  return (
    <SettingsSection title="Your data">
      <ListGroup>
        {LINKS.map(({ icon, label, route, params }) => (
          <SettingRow
            key={label}
            icon={icon}
            tone="info"
            label={label}
            onPress={() => navigate(route, params)}
          />
        ))}
      </ListGroup>
    </SettingsSection>
  );
};

export default DataSection;
