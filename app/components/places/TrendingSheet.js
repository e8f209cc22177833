import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { LinearGradient } from 'expo-linear-gradient';
import { createContext, useContext, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useTabBarSpace } from '../../hooks/useTabBarSpace';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { CONTROLS_HEIGHT } from '../map/MapControls';
import TrendingHeader, { HEADER_HEIGHT } from './TrendingHeader';
import TrendingList from './TrendingList';

export const RESTING = 1;
const RAISED = 2;
const PRESS_SLACK = 8;

/** The sheet's heights: its header alone, its first rows, and all but the map's top bar and controls. */
export function useSheetHeights(screenHeight, topBar) {
  const tabBar = useTabBarSpace();
  return useMemo(() => {
    const lowered = tabBar + HEADER_HEIGHT;
    const resting = Math.max(lowered + 78, Math.round(screenHeight * 0.39));
    return [lowered, resting, Math.max(resting + 1, screenHeight - topBar - CONTROLS_HEIGHT - 8)];
  }, [screenHeight, topBar, tabBar]);
}

// The sheet takes its handle as a component, and a new one for each change would lose the reader's focus.
const HandleContent = createContext(null);
const Handle = () => useContext(HandleContent);

function toTop(list) {
  list.current?.scrollTo({ y: 0, animated: false });
}

function Backing({ style }) {
  return <View style={[style, useStyles().backing]} />;
}

/** Explore's list, in a sheet over the map. `controls` ride on its upper edge, so that it never covers them. */
export default function TrendingSheet({ map, screenHeight, heights, level, onLevel, controls }) {
  const styles = useStyles();
  const { colors, space } = useTheme();
  const tabBar = useTabBarSpace();
  // Rows fade out behind the tab bar, so that no scrap of one shows round it.
  const fade = [`${colors.page}00`, colors.page];
  const sheet = useRef(null);
  const edge = useSharedValue(screenHeight - heights[RESTING]);
  const riding = useAnimatedStyle(() => ({ transform: [{ translateY: edge.get() - CONTROLS_HEIGHT }] }));

  const raised = level === RAISED;

  // In a browser, a drag of the handle ends in a click on it.
  const grabbedAt = useRef(null);
  const grab = () => void (grabbedAt.current = edge.get());
  function toggle() {
    const dragged = Math.abs(edge.get() - (grabbedAt.current ?? edge.get())) > PRESS_SLACK;
    grabbedAt.current = null;
    if (!dragged) sheet.current.snapToIndex(raised ? RESTING : RAISED);
  }

  // A new ranking, and a sheet with room for two rows, start from number one. A raised sheet is left alone: one drag
  // may raise it and go on to scroll, and the sheet tells of its new level only afterwards.
  const list = useRef(null);
  useEffect(() => toTop(list), [map.category]);
  useEffect(() => {
    if (!raised) toTop(list);
  }, [raised]);

  return (
    <HandleContent
      value={<TrendingHeader cell={map.cell} raised={raised} onList={map.list} onGrab={grab} onToggle={toggle} />}
    >
      <Animated.View style={[styles.controls, riding]}>{controls}</Animated.View>
      <BottomSheet
        ref={sheet}
        index={RESTING}
        snapPoints={heights}
        enableDynamicSizing={false}
        enableOverDrag={false}
        animateOnMount={false}
        animatedPosition={edge}
        handleComponent={Handle}
        backgroundComponent={Backing}
        // Left alone, the sheet is one slider to a screen reader, and hides its rows.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        onChange={(index) => onLevel(Math.max(0, index))}
      >
        <BottomSheetScrollView ref={list} contentContainerStyle={{ paddingBottom: tabBar + space.lg }}>
          <TrendingList map={map} />
        </BottomSheetScrollView>
      </BottomSheet>
      <LinearGradient colors={fade} locations={[0, 0.6]} style={[styles.fade, { height: tabBar }]} />
    </HandleContent>
  );
}

const useStyles = makeStyles(({ colors, radius, shadows }) => ({
  controls: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  backing: {
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
    boxShadow: shadows.floating,
  },
}));
