export const ROUTES = Object.freeze({
  Welcome: 'Welcome',
  OneTimeCode: 'OneTimeCode',
  ConfirmEmail: 'ConfirmEmail',
  Tabs: 'Tabs',
  Dashboard: 'Dashboard',
  Documents: 'Documents',
  Clients: 'Clients',
  Settings: 'Settings',
  BusinessSettings: 'BusinessSettings',
  TaxSettings: 'TaxSettings',
  PaymentSettings: 'PaymentSettings',
  NumberingSettings: 'NumberingSettings',
  LegalSettings: 'LegalSettings',
  StyleSettings: 'StyleSettings',
  DeleteAccount: 'DeleteAccount',
  NewDocument: 'NewDocument', // {type?, clientId?}
  Editor: 'Editor',
  DocumentDetail: 'DocumentDetail', // {documentId}
  Preview: 'Preview', // {documentId}
  Paywall: 'Paywall', // {reason}
  ClientDetail: 'ClientDetail', // {clientId}
  ClientForm: 'ClientForm', // {clientId?}
  Reports: 'Reports',
  PriceBook: 'PriceBook',
  ImportData: 'ImportData', // {kind: 'clients' | 'prices'}
  ExportData: 'ExportData', // {period?}
});
