const ROW_NOUNS = { csv: 'Row', vcard: 'Contact' };

const formatUnitPrice = ({ unitPrice, currency, unit }, formatAmount) =>
  [formatAmount(unitPrice, currency), unit].filter(Boolean).join(' / ');

const describeClient = ({ name, email, phone, address }) => ({
  title: name,
  detail: [email, phone, address.replace(/\n/g, ', ')]
    .filter(Boolean)
    .join('\n'),
});

/** Returns the non-empty lists of `preview`. `describeItem` gives an item's ImportRow props. */
export const listPreviewSections = (preview, formatAmount) => {
  const describePrice = price => ({
    icon: 'pricetag-outline',
    title: price.description,
    detail: formatUnitPrice(price, formatAmount),
  });
  const describeChange = ({ price, savedPrice }) => {
    const savedAmount = formatAmount(savedPrice.unitPrice, price.currency);
    return {
      icon: 'swap-vertical-outline',
      tone: 'info',
      title: price.description,
      detail: `From ${savedAmount} to ${formatUnitPrice(price, formatAmount)}`,
    };
  };
  const describeDuplicate = ({ client, price, reason }) => ({
    icon: 'copy-outline',
    tone: 'neutral',
    title: client?.name ?? price.description,
    detail: reason,
  });
  const describeSkippedRow = ({ row, label, reason }) => ({
    icon: 'close-circle-outline',
    tone: 'danger',
    title: [`${ROW_NOUNS[preview.format]} ${row}`, label]
      .filter(Boolean)
      .join(': '),
    detail: reason,
  });
  const describeWarning = warning => ({
    ...describeSkippedRow(warning),
    icon: 'alert-circle-outline',
    tone: 'warning',
  });

  return [
    {
      id: 'added',
      label: 'New',
      describeItem:
        preview.collection === 'clients' ? describeClient : describePrice,
    },
    { id: 'changed', label: 'Changed', describeItem: describeChange },
    { id: 'duplicates', label: 'Duplicates', describeItem: describeDuplicate },
    { id: 'warnings', label: 'To check', describeItem: describeWarning },
    { id: 'skipped', label: 'Skipped', describeItem: describeSkippedRow },
  ]
    .map(section => ({ ...section, items: preview[section.id] }))
    .filter(({ items }) => items.length > 0);
};
