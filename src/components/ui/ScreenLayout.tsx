import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type ReactNode, type RefObject, useContext, useRef} from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, shadows, sizes, spacing} from '../../theme';
import PageBackground from './PageBackground';
import {usePendingPress} from './usePendingPress';
import {useScrollToFocusedInput} from './useScrollToFocusedInput';

interface Props {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. Not for tab screens. */
  footer?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => PromiseLike<unknown>;
  /** Uses the whole width of a tablet. */
  isWide?: boolean;
  /** A column at the right of a tablet that scrolls independently. */
  aside?: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

const ScreenLayout = ({
  header,
  footer,
  onRefresh,
  isWide = false,
  aside,
  scrollRef,
  children,
}: Props) => {
  const insets = useSafeAreaInsets();
  const refresh = usePendingPress(async () => await onRefresh?.());
  // The tab bar overlaps the screen by its corner radius.
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? radii.sheet : insets.bottom;
  const footerInset = Math.max(spacing.md, bottomInset);
  const defaultScrollRef = useRef<ScrollView>(null);
  const scrollProps = useScrollToFocusedInput(scrollRef ?? defaultScrollRef);
  const columnStyle = [styles.column, !isWide && styles.phoneColumn];

  return (
    <View style={[styles.page, styles.columns]}>
      <PageBackground />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home indicator, so it may also cover the footer's inset.
        keyboardVerticalOffset={footer ? spacing.md - footerInset : 0}
        style={[
          styles.page,
          {marginLeft: insets.left, marginRight: insets.right},
        ]}>
        <View style={{height: insets.top}} />
        {header && <View style={[columnStyle, styles.header]}>{header}</View>}
        <ScrollView
          {...scrollProps}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            columnStyle,
            styles.content,
            {paddingBottom: spacing.lg + (footer ? 0 : bottomInset)},
          ]}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={refresh.isPending}
                onRefresh={refresh.handlePress}
                tintColor={colors.primary}
                colors={[colors.primary]}
              />
            )
          }>
          {children}
        </ScrollView>
        {footer && (
          <View style={[styles.footer, {paddingBottom: footerInset}]}>
            <View style={[columnStyle, styles.footerContent]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
      {aside && (
        <View
          style={[
            styles.aside,
            {marginTop: insets.top, marginRight: insets.right},
          ]}>
          <ScrollView
            tabIndex={0}
            contentContainerStyle={[
              styles.asideContent,
              {paddingBottom: spacing.lg + bottomInset},
            ]}>
            {aside}
          </ScrollView>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1},
  columns: {flexDirection: 'row'},
  aside: {width: sizes.asideWidth, marginLeft: -spacing.md},
  asideContent: {gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm},
  column: {width: '100%', alignSelf: 'center', paddingHorizontal: spacing.lg},
  phoneColumn: {maxWidth: sizes.maxContentWidth},
  header: {gap: spacing.sm, paddingVertical: spacing.sm},
  content: {flexGrow: 1, gap: spacing.lg, paddingTop: spacing.xs},
  footer: {
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
  footerContent: {gap: spacing.sm},
});

export default ScreenLayout;
