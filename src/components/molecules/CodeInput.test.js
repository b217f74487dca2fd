import { fireEvent, render, screen } from '@testing-library/react-native';
import CodeInput from './CodeInput.js';

test.each(['123456', '123 456', 'Your code is 123456.', '١٢٣٤٥٦', '1234567'])(
  'reads %j as 123456',
  text => {
    const onChangeText = jest.fn();
    render(
      <CodeInput
        label="Code"
        length={6}
        value=""
        onChangeText={onChangeText}
      />,
    );

    fireEvent.changeText(screen.getByLabelText('Code'), text);

    expect(onChangeText).toHaveBeenCalledWith('123456');
  },
);
