import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import Card from './Card';
import Divider from './Divider';

const ListGroup = ({ style, children, ...cardProps }) => (
  <Card style={[styles.group, style]} {...cardProps}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0 },
});

export default ListGroup;
