import { ActionSheet } from '../../components/index.js';
import { getPageFormatOption } from '../../config/pageFormats.js';
import { useAllowance } from '../../hooks/billing/useAllowance.js';
import { describeRemainingExports } from './describeRemainingExports.js';

const ExportSheet = ({ visible, paperFormat, onExport, onClose }) => {
  const allowance = useAllowance();
  const actions = [
    {
      label: 'Print PDF',
      description: `${
        getPageFormatOption(paperFormat).label
      } pages, ready to print`,
      icon: 'print-outline',
      onPress: () => onExport({ fileType: 'pdf', format: paperFormat }),
    },
    {
      label: 'Mobile PDF',
      description: 'One narrow column, in a small file',
      icon: 'phone-portrait-outline',
      onPress: () => onExport({ fileType: 'pdf', format: 'mobile' }),
    },
    {
      label: 'Images',
      description: 'A picture of each page, to text to a client',
      icon: 'images-outline',
      onPress: () => onExport({ fileType: 'image', format: paperFormat }),
    },
  ];

  return (
    <ActionSheet
      visible={visible}
      title="Export"
      subtitle={describeRemainingExports(allowance)}
      actions={actions}
      onClose={onClose}
    />
  );
};

export default ExportSheet;
