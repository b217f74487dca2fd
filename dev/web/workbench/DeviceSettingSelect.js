import { useDeviceSetting } from './useDeviceSetting.js';

/** @param options labels by value */
const DeviceSettingSelect = ({ name, label, options }) => {
  const [selectedValue, setSelectedValue] = useDeviceSetting(name);

  return (
    <label>
      {label}
      <select
        value={selectedValue}
        onChange={event => setSelectedValue(event.target.value)}
      >
        {Object.entries(options).map(([value, optionLabel]) => (
          <option key={value} value={value}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
};

export default DeviceSettingSelect;
