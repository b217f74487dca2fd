export const PAGE_FORMAT_OPTIONS = [
  {
    value: 'letter',
    label: 'Letter',
    description: '8.5 × 11 in',
    icon: 'document-outline',
  },
  {
    value: 'a4',
    label: 'A4',
    description: '210 × 297 mm',
    icon: 'document-outline',
  },
  {
    value: 'mobile',
    label: 'Mobile',
    description: 'One narrow column, for reading on a phone',
    icon: 'phone-portrait-outline',
  },
];

export const getPageFormatOption = format =>
  PAGE_FORMAT_OPTIONS.find(option => option.value === format);
