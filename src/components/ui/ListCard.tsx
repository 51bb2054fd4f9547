import {Children, Fragment, isValidElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, spacing} from '../../theme';
import Card from './Card';

interface Props extends ViewProps {
  /** A flat grey fill, for use on a white sheet. */
  isMuted?: boolean;
}

/** A card with a divider between its children. */
const ListCard = ({isMuted, children, style, ...viewProps}: Props) => (
  <Card
    style={[styles.card, isMuted && styles.mutedCard, style]}
    {...viewProps}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && (
            <View style={[styles.divider, isMuted && styles.mutedDivider]} />
          )}
          {row}
        </Fragment>
      ))}
  </Card>
);

const styles = StyleSheet.create({
  card: {gap: 0, padding: spacing.xs},
  mutedCard: {backgroundColor: colors.surfaceMuted, boxShadow: 'none'},
  mutedDivider: {backgroundColor: colors.surface},
  divider: {height: 1, backgroundColor: colors.divider},
});

export default ListCard;
