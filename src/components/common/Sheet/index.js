import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {BackHandler, Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '../../../hooks/useServices';
import {useTheme} from '../../../hooks/useTheme';
import {IconButton} from '../IconButton';
import {IsOpenContext} from '../PressArea/usePressGuard';
import {Typography} from '../Typography';
import {useStyles} from './style';
import {useModal} from './useModal';
import {RevealedRefContext, useReveal} from './useReveal';

const ANIMATION = {duration: 220};

const SetHasTextFieldContext = createContext(null);

/** Tells the enclosing Sheet that the text keyboard may open over it. */
export function useTextFieldRegistration() {
  const setHasTextField = useContext(SetHasTextFieldContext);
  useLayoutEffect(() => setHasTextField(true), [setHasTextField]);
}

function Backdrop(props) {
  const {opacity} = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={opacity.scrim}
    />
  );
}

function useBackButton(onPress) {
  const onBackPress = useEffectEvent(onPress);
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBackPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);
}

function useIsMountedRef() {
  const isMounted = useRef(true);
  useLayoutEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return isMounted;
}

/**
 * Open while mounted. A control opens one with useOpenSheet; a sheet that the
 * store controls is rendered by TabLayout, which no layout change remounts.
 * With `isPersistent`, only the Close and back buttons close it, so that a
 * stray touch loses no typed text. `detail` goes under the title, and
 * `headerButtons` before Close.
 */
export function Sheet({
  title,
  detail,
  headerButtons,
  onClose,
  isPersistent = false,
  isWide = false,
  children,
}) {
  const styles = useStyles();
  const {layout, spacing} = useTheme();
  const insets = useSafeAreaInsets();
  const {instance} = useServices();
  const [hasTextField, setHasTextField] = useState(false);
  // A plug-in cannot tell where the keyboard is, so its forms start at the top.
  const isFullHeight = instance.isPlugin && hasTextField;
  const modalProps = useModal({
    avoidsKeyboard: hasTextField && !instance.isPlugin,
    onClose,
  });
  const isOpen = useIsMountedRef();
  const {scrollRef, contentRef, revealedRef, scrollToRevealed} = useReveal(
    layout.height,
  );
  useBackButton(onClose);

  return (
    <BottomSheetModal
      {...modalProps}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={ANIMATION}
      topInset={insets.top + spacing.sm}
      enablePanDownToClose={!isPersistent}
      keyboardBlurBehavior="restore"
      backdropComponent={isPersistent ? PersistentBackdrop : Backdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={isWide ? styles.wideSheet : styles.sheet}
      onChange={scrollToRevealed}>
      <BottomSheetScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled">
        <View
          ref={contentRef}
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            {paddingBottom: insets.bottom + spacing.lg},
            isFullHeight && styles.fullHeightContent,
          ]}>
          <IsOpenContext value={isOpen}>
            <View style={styles.header}>
              <SheetTitle title={title} detail={detail} />
              {headerButtons}
              <IconButton icon={X} label="Close" onPress={onClose} />
            </View>
            <SetHasTextFieldContext value={setHasTextField}>
              <RevealedRefContext value={revealedRef}>
                {children}
              </RevealedRefContext>
            </SetHasTextFieldContext>
          </IsOpenContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetTitle({title, detail}) {
  const styles = useStyles();
  if (!detail) {
    return (
      <Typography role="heading" variant="heading" style={styles.title}>
        {title}
      </Typography>
    );
  }
  return (
    <View style={styles.titleWithDetail}>
      <Typography
        role="heading"
        variant="heading"
        numberOfLines={1}
        ellipsizeMode="middle">
        {title}
      </Typography>
      <Typography variant="label" tone="textSecondary" numberOfLines={1}>
        {detail}
      </Typography>
    </View>
  );
}

function PersistentBackdrop(props) {
  // 'collapse' keeps a one-stop sheet open and still blocks touches behind it.
  return <Backdrop {...props} pressBehavior="collapse" />;
}

function SheetBackground({style}) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}
