import { useController } from 'react-hook-form';

/** Binds a `{value, onChange, error}` control to a react-hook-form field. */
const FormField = ({ control, name, component: Control, ...controlProps }) => {
  const { field, fieldState } = useController({ control, name });

  return (
    <Control
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      {...controlProps}
    />
  );
};

export default FormField;
