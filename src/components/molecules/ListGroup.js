import { Children, Fragment } from 'react';
import Divider from '../atoms/Divider.js';
import Card from './Card.js';

/** A card whose children are separated by dividers. */
const ListGroup = ({ children, ...cardProps }) => (
  <Card padded={false} {...cardProps}>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ))}
  </Card>
);

export default ListGroup;
