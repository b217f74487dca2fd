import { ListGroup } from '../../components/index.js';
import LineSummary from '../../components/organisms/editor/LineSummary.js';
import { getLineTotal } from '../../services/editor/index.js';

const LineSummaryList = ({ label, lines, format }) => (
  <ListGroup label={label}>
    {lines.map((line, index) => (
      <LineSummary
        key={index}
        line={line}
        total={getLineTotal(line)}
        format={format}
      />
    ))}
  </ListGroup>
);

export default LineSummaryList;
