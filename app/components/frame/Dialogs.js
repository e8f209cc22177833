import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { BAR_GROWTH } from '../../constants/theme';
import { MostGrowth, makeStyles, useTheme } from '../../hooks/useTheme';
import { useDialogs } from '../../stores/dialogs';
import Button from '../Button';
import Icon from '../Icon';
import Tappable from '../Tappable';
import Text from '../Text';
import Rise from './Rise';

// iOS cannot present a picker or a second modal while one is closing, and an action often leads straight to one.
function Layer({ label, onClose, children }) {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

function Action({ action, onPress }) {
  const styles = useStyles();
  return (
    <Tappable label={action.label} onPress={onPress} style={styles.action}>
      {action.icon && <Icon name={action.icon} tone={action.destructive ? 'danger' : 'accentText'} />}
      <Text variant="strong" tone={action.destructive ? 'danger' : 'text'} style={styles.actionLabel}>
        {action.label}
      </Text>
    </Tappable>
  );
}

/** Draws whatever `confirm` or `showActions` has opened. */
export default function Dialogs() {
  const styles = useStyles();
  const { space } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const dialog = useDialogs((state) => state.dialog);
  if (!dialog) return null;

  const { kind, title, message, actions, confirmLabel, cancelLabel = 'Cancel', destructive, close } = dialog;
  const dismiss = () => close();
  const clear = { paddingTop: top + space.md, paddingBottom: bottom + space.md };

  return (
    <Layer label={title ?? 'Actions'} onClose={dismiss}>
      <View onAccessibilityEscape={dismiss} style={[styles.scrim, kind === 'actions' && styles.low, clear]}>
        <Pressable aria-hidden accessible={false} tabIndex={null} onPress={dismiss} style={StyleSheet.absoluteFill} />
        {/* A browser's focus lands here, and not on a button that a held Enter key would press. */}
        <Rise tabIndex={-1} style={styles.panel}>
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            {title || message ? (
              <View style={styles.words}>
                {title ? (
                  <Text role="heading" variant={actions ? 'strong' : 'title'} centred>
                    {title}
                  </Text>
                ) : null}
                {message ? (
                  <Text tone="secondary" centred>
                    {message}
                  </Text>
                ) : null}
              </View>
            ) : null}
            {actions?.map((action, index) => (
              <Action key={index} action={action} onPress={() => close(action)} />
            ))}
          </ScrollView>
          <MostGrowth value={BAR_GROWTH}>
            <View style={styles.answers}>
              {!actions && (
                <Button kind={destructive ? 'danger' : 'primary'} title={confirmLabel} onPress={() => close(true)} />
              )}
              {cancelLabel && <Button kind="plain" title={cancelLabel} onPress={dismiss} />}
            </View>
          </MostGrowth>
        </Rise>
      </View>
    </Layer>
  );
}

const useStyles = makeStyles(({ colors, radius, shadows, size, space }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    backgroundColor: colors.scrim,
  },
  low: { justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
    overflow: 'hidden',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  content: { gap: 6, padding: space.lg, paddingBottom: 0 },
  answers: { gap: 6, paddingHorizontal: space.lg, paddingTop: 6, paddingBottom: space.md },
  words: { gap: 6, padding: space.sm, paddingBottom: space.md },
  action: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.well,
  },
  actionLabel: { flex: 1, textAlign: 'left' },
}));
