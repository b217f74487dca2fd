import { describeFields } from './describeFields.js';

const UNREADABLE_SUBJECTS = {
  profile: 'Your business profile',
  clients: 'A client',
  documents: 'A document',
  prices: 'A saved price',
  media: 'A picture',
};

const DESCRIBERS = {
  lostEdit: ({ recordLabel, wasDeleted, changedFields }) => ({
    title: `${recordLabel} was ${
      wasDeleted ? 'deleted' : 'changed'
    } on another phone`,
    message: wasDeleted
      ? "That phone hadn't seen your changes. Your version is kept here until you restore or dismiss it."
      : `That phone hadn't seen your changes, and its version is the one in use. Restoring yours replaces: ${describeFields(
          changedFields,
        )}.`,
    actionLabel: 'Restore my version',
    canOpenRecord: !wasDeleted,
  }),
  duplicateNumber: ({ recordLabel, clientName }) => ({
    title: `${recordLabel} went out twice`,
    message: `Two phones each sent a different document with this number. Renumber the one for ${clientName}, then send it again.`,
    actionLabel: 'Renumber',
  }),
  renumbered: ({ recordLabel, number }) => ({
    title: `${recordLabel} is now ${number}`,
    message: 'Its number changed so that your phones share one sequence.',
  }),
  undeleted: ({ recordLabel, collection }) => ({
    title: `${recordLabel} was put back`,
    message:
      collection === 'documents'
        ? 'It was deleted on one phone, but sent, paid or changed on another.'
        : 'It was deleted on one phone, but changed on another.',
  }),
  refused: ({ recordLabel, reason }) => ({
    title: `${recordLabel} couldn't sync`,
    message: `${reason} It's still on this phone, and the rest of your work syncs as usual.`,
    actionLabel: 'Try again',
    isDismissible: false,
  }),
  unreadable: ({ collection }) => ({
    title: `${UNREADABLE_SUBJECTS[collection]} couldn't be restored`,
    message:
      'The copy in your account is damaged. To repair it, edit it on a phone that still has it.',
  }),
};

export const describeNotice = notice => ({
  id: notice.id,
  kind: notice.kind,
  collection: notice.collection,
  recordId: notice.recordId,
  actionLabel: null,
  canOpenRecord: true,
  isDismissible: true,
  ...DESCRIBERS[notice.kind](notice),
});
