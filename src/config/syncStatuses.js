export const SYNC_STATUSES = {
  upToDate: {
    icon: 'cloud-done-outline',
    tone: 'success',
    description:
      'Your documents, clients and prices are backed up to your account.',
  },
  syncing: {
    icon: 'sync-outline',
    tone: 'info',
    description:
      'Backing up your changes and fetching any from your other phones.',
  },
  savedLocally: {
    icon: 'save-outline',
    tone: 'neutral',
    description:
      'Keep working. Chalkbill syncs by itself when it has a connection.',
  },
  needsAttention: {
    icon: 'alert-circle',
    tone: 'warning',
    description: 'Something below needs a look.',
  },
};
