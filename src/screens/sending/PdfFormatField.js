import { FormField, SegmentedControl } from '../../components/index.js';

const OPTIONS = [
  { value: false, label: 'Print PDF', icon: 'print-outline' },
  { value: true, label: 'Mobile PDF', icon: 'phone-portrait-outline' },
];

const PdfFormatField = ({ control }) => (
  <FormField
    control={control}
    name="isMobile"
    component={SegmentedControl}
    label="PDF format"
    options={OPTIONS}
  />
);

export default PdfFormatField;
