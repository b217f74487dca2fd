export const IMPORT_KINDS = {
  clients: {
    title: 'Import clients',
    icon: 'people',
    headline: 'Bring your clients',
    explanation:
      'Choose a CSV or vCard file. You check the list before anyone is added.',
    singular: 'client',
    plural: 'clients',
    sources: [
      {
        icon: 'phone-portrait-outline',
        title: "Your phone's contacts",
        subtitle: 'Export or share them as a vCard file.',
      },
      {
        icon: 'swap-horizontal-outline',
        title: 'Another app',
        subtitle:
          'Export your customers as CSV, and choose that file as it is.',
      },
      {
        icon: 'grid-outline',
        title: 'A spreadsheet',
        subtitle:
          'Head the columns Name, Email, Phone and Address. Save it as CSV UTF-8.',
      },
    ],
  },
  prices: {
    title: 'Import prices',
    icon: 'pricetags',
    headline: 'Bring your prices',
    explanation:
      'Choose a CSV file. You check the list before your price book changes.',
    singular: 'price',
    plural: 'prices',
    sources: [
      {
        icon: 'swap-horizontal-outline',
        title: 'Another app',
        subtitle:
          'Export your products and services as CSV, and choose that file as it is.',
      },
      {
        icon: 'grid-outline',
        title: 'A spreadsheet',
        subtitle:
          'Head the columns Description, Price and Unit. Save it as CSV UTF-8.',
      },
    ],
  },
};

export const formatRecordCount = (count, { kind, locale }) => {
  const { singular, plural } = IMPORT_KINDS[kind];
  return `${count.toLocaleString(locale)} ${count === 1 ? singular : plural}`;
};
