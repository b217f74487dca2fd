export const DEMO_ACCOUNT = {
  businessName: 'Alder & Finch Painting',
  email: 'demo@chalkbill.test',
  password: 'chalkbill-demo',
};
