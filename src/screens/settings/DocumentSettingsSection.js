import { formatDocumentNumber, getTemplate } from '@chalkbill/core';
import { useNavigation } from '@react-navigation/native';
import { ListGroup, SettingRow } from '../../components/index.js';
import { ROUTES } from '../../config/routes.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import SettingsSection from './SettingsSection.js';

const joinDetails = (...details) => details.filter(Boolean).join(' · ');

const DocumentSettingsSection = ({ profile }) => {
  const { navigate } = useNavigation();
  const { formatDecimal } = useFormatters();
  const { taxName, taxRatePct, secondTax } = profile;
  const describeTax = (name, ratePct) =>
    ratePct > 0 && `${name || 'Tax'} ${formatDecimal(ratePct)}%`;
  const taxSummary = joinDetails(
    describeTax(taxName, taxRatePct),
    describeTax(secondTax?.name, secondTax?.ratePct),
  );

  return (
    <SettingsSection title="Documents">
      <ListGroup>
        <SettingRow
          icon="cash-outline"
          label="Currency and tax"
          subtitle={joinDetails(profile.currency, taxSummary || 'No tax')}
          onPress={() => navigate(ROUTES.TaxSettings)}
        />
        <SettingRow
          icon="card-outline"
          label="Getting paid"
          subtitle="How to pay, due dates, terms"
          onPress={() => navigate(ROUTES.PaymentSettings)}
        />
        <SettingRow
          icon="color-palette-outline"
          label="Document style"
          subtitle={`${
            getTemplate(profile.defaultTemplateId).name
          } template, color, paper`}
          onPress={() => navigate(ROUTES.StyleSettings)}
        />
        <SettingRow
          icon="list-outline"
          label="Numbering"
          subtitle={joinDetails(
            formatDocumentNumber(
              profile.estimatePrefix,
              profile.nextEstimateNo,
            ),
            formatDocumentNumber(profile.invoicePrefix, profile.nextInvoiceNo),
          )}
          onPress={() => navigate(ROUTES.NumberingSettings)}
        />
        <SettingRow
          icon="ribbon-outline"
          label="Legal details"
          subtitle="Business numbers, titles"
          onPress={() => navigate(ROUTES.LegalSettings)}
        />
      </ListGroup>
    </SettingsSection>
  );
};

export default DocumentSettingsSection;
