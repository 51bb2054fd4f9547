import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, sizes, spacing} from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

interface Props extends ViewProps {
  title: string;
  detail?: string;
  action?: {label: string; onPress: () => void};
  children: ReactNode;
}

const Section = ({title, detail, action, children, ...viewProps}: Props) => (
  <View style={styles.section} {...viewProps}>
    <View style={styles.header}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {!!detail && <AppText variant="secondary">{detail}</AppText>}
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" color={colors.primary}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: {gap: spacing.sm + spacing.xxs},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xxs,
  },
  title: {flexGrow: 1},
  // The negative margin keeps the full touch target from making the header taller.
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});

export default Section;
