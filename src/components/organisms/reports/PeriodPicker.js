import DateField from '../DateField.js';
import FieldRow from '../editor/FieldRow.js';
import SelectField from '../SelectField.js';

const DATE_FIELD_WIDTHS = [150, 150];

/** A period without `from` and `to` is unbounded. */
const PeriodPicker = ({
  periods,
  period,
  isCustom,
  formatDate,
  onSelect,
  onChangeFrom,
  onChangeTo,
}) => {
  const formatRange = ({ from, to }) =>
    from && `${formatDate(from)} to ${formatDate(to)}`;

  return (
    <>
      <SelectField
        label="Period"
        icon="calendar-outline"
        options={periods.map(option => ({
          value: option.id,
          label: option.label,
          description: formatRange(option),
        }))}
        value={period.id}
        hint={isCustom ? undefined : formatRange(period)}
        onChange={onSelect}
      />
      {isCustom && (
        <FieldRow minWidths={DATE_FIELD_WIDTHS}>
          <DateField label="From" value={period.from} onChange={onChangeFrom} />
          <DateField label="To" value={period.to} onChange={onChangeTo} />
        </FieldRow>
      )}
    </>
  );
};

export default PeriodPicker;
