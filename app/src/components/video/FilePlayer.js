import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

export function FilePlayer({ url, title, onError }) {
  const player = useVideoPlayer(url);

  useEffect(() => {
    const statuses = player.addListener(
      'statusChange',
      ({ status }) => status === 'error' && onError(),
    );
    // Not in useVideoPlayer's set-up: on the web, play() does nothing until the view is mounted.
    player.play();
    return () => statuses.remove();
  }, [player, onError]);

  return (
    <VideoView
      player={player}
      accessibilityLabel={title}
      nativeControls
      playsInline
      contentFit="contain"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%', backgroundColor: 'black' },
});
