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
import { useRefreshControl } from '@hooks/useRefreshControl';
import { colors, maxWidths, spacing } from '@theme';
import ScreenHeader from './ScreenHeader';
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
 */
const Screen = ({
  title,
  eyebrow,
  actions,
  onBack,
  onRefresh,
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
  const backAction = onBack ?? defaultBackAction;
  const column = [styles.column, { maxWidth: maxWidths[width] }];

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
      {title || backAction ? (
        <ScreenHeader
          title={title}
          eyebrow={eyebrow}
          actions={actions}
          onBack={backAction}
          style={column}
        />
      ) : null}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            column,
            styles.content,
            { paddingBottom: footer ? spacing.lg : bottomPadding },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.content, styles.fixedContent]}>
          {children}
        </View>
      )}
      <ToastOutlet offset={footer ? spacing.xs : bottomPadding} />
      {footer && (
        <View style={[column, styles.footer, { paddingBottom: bottomPadding }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background, flex: 1 },
  column: { alignSelf: 'center', paddingHorizontal: spacing.lg, width: '100%' },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.sm },
  fixedContent: { flexBasis: 0, flexShrink: 1 },
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
});

export default Screen;
