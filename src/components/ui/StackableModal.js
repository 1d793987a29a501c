import {
  createContext,
  useContext,
  useEffect,
  useId,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';

const ORIENTATIONS = ['portrait', 'landscape'];

const SetNestedContentContext = createContext(null);

/**
 * Gives `ref` a `dismissOnIos` method, to await before opening a picker or the share sheet. When a
 * modal closes beneath one of those, iOS dismisses that instead, and the modal blocks all touches.
 */
const useDismissal = ref => {
  const [isDismissed, setIsDismissed] = useState(false);
  const resolveRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async dismissOnIos() {
      if (Platform.OS === 'ios') {
        setIsDismissed(true);
        await new Promise(resolve => {
          resolveRef.current = resolve;
        });
      }
    },
  }));

  // An unmounted Modal does not call `onDismiss`.
  useEffect(() => () => resolveRef.current?.(), []);

  return { isDismissed, handleDismiss: () => resolveRef.current?.() };
};

const NativeModal = ({ ref, onClose, children }) => {
  const { isDismissed, handleDismiss } = useDismissal(ref);
  const [nestedContentById, setNestedContentById] = useState({});
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      visible={!isDismissed}
      onDismiss={handleDismiss}
      onRequestClose={onClose}
    >
      <SetNestedContentContext value={setNestedContentById}>
        {children}
        {Object.entries(nestedContentById).map(
          ([id, content], index, entries) => (
            <View
              key={id}
              accessibilityViewIsModal={index === entries.length - 1}
              collapsable={false}
              style={StyleSheet.absoluteFill}
            >
              {content}
            </View>
          ),
        )}
      </SetNestedContentContext>
    </Modal>
  );
};

/** Renders `children` on top of the enclosing NativeModal's content. */
const NestedModal = ({ children }) => {
  const id = useId();
  const setNestedContentById = useContext(SetNestedContentContext);

  useLayoutEffect(() => {
    setNestedContentById(current => ({ ...current, [id]: children }));
  }, [children, id, setNestedContentById]);

  useLayoutEffect(
    () => () => setNestedContentById(({ [id]: removed, ...others }) => others),
    [id, setNestedContentById],
  );

  return null;
};

/**
 * A transparent modal that may contain another. On iOS, closing two native modals at once leaves
 * the outer one presented and blocking all touches, so there they share one.
 */
const StackableModal = props => {
  const isNested = useContext(SetNestedContentContext) !== null;
  return isNested && Platform.OS === 'ios' ? (
    <NestedModal {...props} />
  ) : (
    <NativeModal {...props} />
  );
};

export default StackableModal;
