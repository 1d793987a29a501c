import { useContext } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { useScreenInsets } from '@hooks/useScreenInsets';
import { useBottomPadding } from '@hooks/useBottomPadding';
import { useLayout } from '@hooks/useLayout';
import { useRefreshControl } from '@hooks/useRefreshControl';
import { colors, maxWidths, spacing } from '@theme';
import ScreenHeader, { HEADER_HEIGHT } from './ScreenHeader';
import ToastOutlet from './ToastOutlet';

const useDefaultBackAction = () => {
  const navigation = useContext(NavigationContext);
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return !isTab && navigation?.canGoBack()
    ? () => navigation.goBack()
    : undefined;
};

/**
 * The frame of a light screen: header, safe areas, keyboard avoidance and a centred column.
 * Set `isScrollable={false}` when the content is a ScreenList.
 * `aside` goes above the content or, in landscape, into a left pane with the header.
 * A rotation remounts it, so its state belongs in the caller.
 */
const Screen = ({
  title,
  eyebrow,
  actions,
  onBack,
  onRefresh,
  aside,
  footer,
  width = 'content',
  isScrollable = true,
  testID,
  children,
}) => {
  const insets = useScreenInsets();
  const bottomPadding = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const defaultBackAction = useDefaultBackAction();
  const { hasTwoPanes, isShort } = useLayout();
  const isSplit = hasTwoPanes && Boolean(aside);
  const backAction = onBack ?? defaultBackAction;
  const column = [styles.column, !isSplit && { maxWidth: maxWidths[width] }];
  const contentStyle = [
    column,
    styles.content,
    isSplit && title && (isShort ? styles.besideHeader : styles.belowHeader),
  ];
  const content = (
    <>
      {!isSplit && aside}
      {children}
    </>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      testID={testID}
      style={[
        styles.screen,
        {
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingTop: insets.top,
        },
      ]}
    >
      <View style={[styles.fill, isSplit && styles.panes]}>
        <View style={isSplit && styles.leftPane}>
          {title || backAction ? (
            <ScreenHeader
              title={title}
              eyebrow={eyebrow}
              actions={actions}
              onBack={backAction}
              style={column}
            />
          ) : null}
          {isSplit && (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                column,
                styles.content,
                { paddingBottom: bottomPadding },
              ]}
            >
              {aside}
            </ScrollView>
          )}
        </View>
        <View style={styles.fill}>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={[
                contentStyle,
                { paddingBottom: footer ? spacing.lg : bottomPadding },
              ]}
            >
              {content}
            </ScrollView>
          ) : (
            <View style={[contentStyle, styles.fixedContent]}>{content}</View>
          )}
          <ToastOutlet offset={footer ? spacing.xs : bottomPadding} />
          {footer && (
            <View
              style={[column, styles.footer, { paddingBottom: bottomPadding }]}
            >
              {footer}
            </View>
          )}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background, flex: 1 },
  fill: { flex: 1 },
  panes: {
    alignSelf: 'center',
    flexDirection: 'row',
    maxWidth: maxWidths.twoPanes,
    width: '100%',
  },
  // The negative margin narrows the gap that the padding of both panes adds up to.
  leftPane: { marginRight: -spacing.lg, width: '47%' },
  column: { alignSelf: 'center', paddingHorizontal: spacing.lg, width: '100%' },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.sm },
  besideHeader: { paddingTop: spacing.lg },
  belowHeader: { paddingTop: HEADER_HEIGHT + spacing.sm },
  fixedContent: { flexBasis: 0, flexShrink: 1 },
  footer: {
    borderColor: colors.border,
    borderTopWidth: 1,
    gap: spacing.sm,
    paddingTop: spacing.md,
  },
});

export default Screen;
