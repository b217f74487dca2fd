import { memo } from 'react';
import { SelectField } from '../../components/index.js';
import { LINE_PAGE_SIZE } from '../../hooks/editor/useEditorLines.js';

const listPageOptions = lineCount =>
  Array.from({ length: Math.ceil(lineCount / LINE_PAGE_SIZE) }, (_, index) => {
    const firstNumber = index * LINE_PAGE_SIZE + 1;
    const lastNumber = Math.min((index + 1) * LINE_PAGE_SIZE, lineCount);
    return {
      value: index,
      label: `${firstNumber} to ${lastNumber} of ${lineCount}`,
    };
  });

const LinePager = ({ lineCount, pageIndex, onChange }) =>
  lineCount > LINE_PAGE_SIZE && (
    <SelectField
      label="Showing"
      options={listPageOptions(lineCount)}
      value={pageIndex}
      onChange={onChange}
    />
  );

export default memo(LinePager);
