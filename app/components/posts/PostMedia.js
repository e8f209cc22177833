import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { VideoView, useVideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { themes } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { photoShape } from '../../utils/photoShape';
import Icon from '../Icon';
import ImageViewer from '../ImageViewer';
import Tappable from '../Tappable';

function Photo({ uri, label }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tappable label={label} pressedScale={1} onPress={() => setOpen(true)} style={StyleSheet.absoluteFill}>
        {/* Kept off the disk, where it would outlive the post. */}
        <Image source={uri} accessibilityLabel="" cachePolicy="memory" style={StyleSheet.absoluteFill} />
      </Tappable>
      <ImageViewer uri={open ? uri : null} label={label} onClose={() => setOpen(false)} />
    </>
  );
}

// A player starts to fetch as soon as it is drawn, by default 20 seconds ahead: most of a video that nobody has played.
function fetchLittle(player) {
  player.bufferOptions = { preferredForwardBufferDuration: 3 };
}

function Video({ uri, label }) {
  const styles = useStyles();
  const player = useVideoPlayer(uri, fetchLittle);
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) player.pause();
  }, [focused, player]);
  return (
    <View role="group" aria-label={label} style={StyleSheet.absoluteFill}>
      <VideoView player={player} playsInline surfaceType="textureView" style={styles.video} />
    </View>
  );
}

/**
 * A post's photo, which opens on the whole screen, or its video, which plays when asked. `kind` says which.
 * It is framed in its own shape, which `picked` gives for a file that is still on the phone.
 */
export default function PostMedia({ kind, uri, picked, label }) {
  const styles = useStyles();
  const Media = kind === 'video' ? Video : Photo;
  return (
    <View style={[styles.frame, { aspectRatio: photoShape({ photo: picked, url: uri }) }]}>
      <Icon name="image-outline" size={32} tone="faint" />
      {/* The key stops a recycled row from showing, or playing, the last post's media. */}
      <Media key={uri} uri={uri} label={label} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
  video: { width: '100%', height: '100%', backgroundColor: themes.dark.colors.page },
}));
