import {Children, Fragment, isValidElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, spacing} from '../../theme';
import Card from './Card';

/** A card with a divider between its children. */
const ListCard = ({children, style, ...viewProps}: ViewProps) => (
  <Card style={[styles.card, style]} {...viewProps}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
  </Card>
);

const styles = StyleSheet.create({
  card: {gap: 0, padding: spacing.xs},
  divider: {height: 1, backgroundColor: colors.divider},
});

export default ListCard;
