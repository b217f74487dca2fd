import { createPortal } from 'react-dom';
import './DatePicker.css';

const showModal = dialog => dialog?.showModal();

const DatePicker = ({
  value,
  minimumDate,
  colorScheme,
  onChange,
  onDismiss,
}) => {
  const handleSubmit = event => {
    event.preventDefault();
    onChange(event.target.elements.date.value);
  };

  return createPortal(
    <dialog
      ref={showModal}
      className="date-picker"
      aria-label="Choose a date"
      style={{ colorScheme }}
      onClose={onDismiss}
    >
      <form onSubmit={handleSubmit}>
        <label>
          Date
          <input
            name="date"
            type="date"
            defaultValue={value}
            min={minimumDate}
            max="9999-12-31"
            required
          />
        </label>
        <button type="button" onClick={onDismiss}>
          Cancel
        </button>
        <button type="submit">Done</button>
      </form>
    </dialog>,
    document.body,
  );
};

export default DatePicker;
