import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useSpeak';
import { useOnline } from '../services/online';
import { colors, space } from '../theme';
import { Dock } from './Dock';
import { Header, type HeaderProps } from './Header';
import { OfflineRibbon } from './OfflineRibbon';
import { usePageScroll } from './page-scroll';

interface Props extends HeaderProps {
  children: ReactNode;
  /** Pinned at the foot: the main button, and what it costs. */
  dock?: ReactNode;
  /** In place of the usual header. */
  header?: ReactNode;
  /** The content fills the screen and scrolls by itself, as a `<List>` or a map does. */
  fill?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** When the data shown was fetched, for the Offline ribbon. */
  savedAt?: number;
}

/** Comes before the content, so that a failure announced from there has the last word. */
function Announcement({ spoken }: Pick<Props, 'spoken'>): ReactNode {
  useAnnouncement(spoken);
  return null;
}

export function Screen({
  children,
  dock,
  header,
  fill,
  onRefresh,
  savedAt,
  ...headerProps
}: Props): ReactNode {
  const [dockHeight, setDockHeight] = useState(0);
  const { bottom } = useSafeAreaInsets();
  const pageScroll = usePageScroll(onRefresh);
  const online = useOnline();

  return (
    <View style={styles.screen}>
      <Announcement spoken={headerProps.spoken} />
      {header ?? <Header {...headerProps} />}
      {!online && <OfflineRibbon savedAt={savedAt} />}
      {fill ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <KeyboardAwareScrollView bottomOffset={dockHeight + 2 * space.gutter} {...pageScroll}>
          {children}
        </KeyboardAwareScrollView>
      )}
      {dock ? (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <Dock onLayout={({ nativeEvent }) => setDockHeight(nativeEvent.layout.height)}>{dock}</Dock>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
});
